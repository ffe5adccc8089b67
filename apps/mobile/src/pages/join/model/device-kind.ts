import type { JoinInput } from '@tidyjar/api/inputs/auth'
import { Platform } from 'react-native'

/** Just enough for a parent to tell a child's devices apart. */
export function deviceKind(): JoinInput['deviceKind'] {
  if (Platform.OS === 'ios') return Platform.isPad ? 'ipad' : 'iphone'
  return Platform.OS === 'android' ? 'android' : 'browser'
}
