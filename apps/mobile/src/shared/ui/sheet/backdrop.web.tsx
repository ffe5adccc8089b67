import type { ReactNode } from 'react'

/** Not a `Pressable`, which always has a `tabindex` and would receive the modal's initial focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <div aria-hidden className="absolute inset-0 cursor-pointer" onClick={onPress} />
}
