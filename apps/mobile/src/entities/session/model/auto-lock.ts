import AsyncStorage from '@react-native-async-storage/async-storage'
import { MINUTE_MS } from '@tidyjar/dates'
import { AppState, type AppStateStatus } from 'react-native'
import { deviceSignIns, setActiveMember } from '@/shared/api/session'
import { isJoinedChild } from './profiles'

const STORAGE_KEY = 'backgrounded-at'

/** Long enough for the gallery or the system settings, which put the app in the background. */
const LOCK_TIMEOUT_MS = 10 * MINUTE_MS

async function lockIfTimedOut(): Promise<void> {
  const backgroundedAt = await AsyncStorage.getItem(STORAGE_KEY)
  if (backgroundedAt === null) return
  if (Date.now() - Number(backgroundedAt) >= LOCK_TIMEOUT_MS) await setActiveMember(null)
  await AsyncStorage.removeItem(STORAGE_KEY)
}

async function handleAppState(state: AppStateStatus): Promise<void> {
  const isShared = deviceSignIns.get().filter(isJoinedChild).length > 1
  if (state === 'active') await lockIfTimedOut()
  // Stored, because the system may kill the app in the background.
  else if (state === 'background' && isShared)
    await AsyncStorage.setItem(STORAGE_KEY, String(Date.now()))
}

/**
 * Returns a shared device to the profile picker after `LOCK_TIMEOUT_MS` in the background.
 * Call it once, after the sign-ins are restored and before the first screen is drawn.
 */
export function startAutoLock(): Promise<void> {
  AppState.addEventListener('change', (state) => void handleAppState(state))
  return lockIfTimedOut()
}
