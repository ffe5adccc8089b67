import type { HandOverInput } from '@tidyjar/api/inputs/auth'
import { Platform } from 'react-native'
import { getDeviceId } from '@/shared/lib/device-id'

/** Just enough for a parent to tell a child's devices apart. */
function getDeviceKind(): HandOverInput['deviceKind'] {
  if (Platform.OS === 'ios') return Platform.isPad ? 'ipad' : 'iphone'
  return Platform.OS === 'android' ? 'android' : 'browser'
}

export async function getDeviceIdentity(): Promise<HandOverInput> {
  return { deviceId: await getDeviceId(), deviceKind: getDeviceKind() }
}
