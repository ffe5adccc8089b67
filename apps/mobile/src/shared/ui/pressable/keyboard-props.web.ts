import type { KeyboardEvent } from 'react'

const SELECTABLE_ROLES = ['checkbox', 'radio', 'switch', 'tab']
const GROUP_ROLES: Record<string, string> = { radio: 'radiogroup', tab: 'tablist' }
const ARROW_OFFSETS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
}

/** Does not select the sibling, because a selection may close a sheet or save a setting. */
function focusSibling(control: HTMLElement, role: string, offset: number): void {
  const group = control.closest(`[role=${GROUP_ROLES[role]}]`)
  if (!group) return
  const siblings = Array.from(
    group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`),
  )
  siblings.at((siblings.indexOf(control) + offset) % siblings.length)?.focus()
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget
  const role = control.getAttribute('role') ?? ''
  const offset = ARROW_OFFSETS[event.key]
  if (event.altKey || event.metaKey) return
  if (event.key === ' ' && SELECTABLE_ROLES.includes(role)) {
    event.preventDefault()
    if (!event.repeat) control.click()
  } else if (offset && role in GROUP_ROLES) {
    event.preventDefault()
    focusSibling(control, role, offset)
  }
}

/** react-native-web activates only buttons with Space, and ignores the arrow keys. */
export const KEYBOARD_PROPS = { onKeyDown: handleKeyDown }
