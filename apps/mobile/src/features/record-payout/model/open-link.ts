import { openURL } from 'expo-linking'
import type { LinkTrouble } from './payout-question'

/** Simply tries, since `canOpenURL` says no to every scheme that the app has not declared. */
export function openLink(url: string): Promise<LinkTrouble> {
  return openURL(url).then(
    () => undefined,
    () => 'missing',
  )
}
