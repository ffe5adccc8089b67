import type { LinkTrouble } from './payout-question'

/** Opens a new window, since `openURL` would replace the app's own page. */
export async function openLink(url: string): Promise<LinkTrouble> {
  // With `noopener`, an opened window and a blocked one would both give null.
  const opened = window.open(url, '_blank')
  if (!opened) return 'blocked'
  opened.opener = null
  return undefined
}
