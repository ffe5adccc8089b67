import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore } from '../lib/store'

const KEY = 'clock-difference-ms'
const NOISE_MS = 2000

/** How far the server's clock was ahead of the device's, when last heard from. */
export const clockDifferenceMs = createStore(0)

/** The time by the server's clock, whatever the device's is set to. */
export function serverNow(): Date {
  return new Date(Date.now() + clockDifferenceMs.get())
}

export async function restoreServerClock(): Promise<void> {
  clockDifferenceMs.set(Number(await AsyncStorage.getItem(KEY)))
}

export function noteServerTime(response: Response): void {
  const differenceMs = Date.parse(response.headers.get('server-time') ?? '') - Date.now()
  if (Math.abs(differenceMs - clockDifferenceMs.get()) > NOISE_MS) {
    clockDifferenceMs.set(differenceMs)
    void AsyncStorage.setItem(KEY, String(differenceMs))
  }
}
