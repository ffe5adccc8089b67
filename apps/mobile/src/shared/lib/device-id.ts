import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

const KEY = 'device-id'

let deviceId: Promise<string> | undefined

async function loadOrMake(): Promise<string> {
  const saved = await AsyncStorage.getItem(KEY)
  if (saved) return saved
  const made = randomUUID()
  await AsyncStorage.setItem(KEY, made)
  return made
}

/** Random, and new for each install: never a hardware id. */
export function getDeviceId(): Promise<string> {
  return (deviceId ??= loadOrMake())
}
