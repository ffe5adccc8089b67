import { useEffect } from 'react'

/** Passes digits and Backspace from a physical keyboard to `onKey`. */
export function useHardwareKeys(onKey: (key: string) => void): void {
  useEffect(() => {
    function handleKeyDown({ key, repeat, ctrlKey, metaKey }: KeyboardEvent): void {
      if (!repeat && !ctrlKey && !metaKey && /^(\d|Backspace)$/.test(key)) onKey(key)
    }
    addEventListener('keydown', handleKeyDown)
    return () => removeEventListener('keydown', handleKeyDown)
  }, [onKey])
}
