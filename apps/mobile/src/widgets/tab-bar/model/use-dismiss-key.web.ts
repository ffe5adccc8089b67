import { useEffect } from 'react'

/** While `isEnabled`, Escape calls `onDismiss`. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
  useEffect(() => {
    if (!isEnabled) return undefined
    function handleKeyUp({ key }: KeyboardEvent): void {
      if (key === 'Escape') onDismiss()
    }
    addEventListener('keyup', handleKeyUp)
    return () => removeEventListener('keyup', handleKeyUp)
  }, [isEnabled, onDismiss])
}
