import { useEffect, useState } from 'react'

/** On unmount, focuses the element that had the focus before the mount. */
export function useFocusRestore(): void {
  // Read during render: by the time of an effect, a child may have taken the focus.
  const [previousElement] = useState(() => document.activeElement as HTMLElement | null)
  useEffect(() => () => previousElement?.focus({ preventScroll: true }), [previousElement])
}
