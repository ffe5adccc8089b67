import * as SecureStore from 'expo-secure-store'
import { getDeviceId } from '../device-id'
import type { SecureStorage } from './types'

// An upload may need its token while the phone is locked; a backup must not carry it away.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** iOS keeps the keychain after an uninstall, so each install has keys of its own. */
async function keyOf(name: string): Promise<string> {
  return `${await getDeviceId()}.${name}`
}

const turns = new Map<string, Promise<unknown>>()

export const secureStorage: SecureStorage = {
  isAvailable: true,
  read: async (name) => SecureStore.getItemAsync(await keyOf(name), OPTIONS),
  async write(name, value) {
    const key = await keyOf(name)
    await (value === null
      ? SecureStore.deleteItemAsync(key, OPTIONS)
      : SecureStore.setItemAsync(key, value, OPTIONS))
  },
  exclusively(name, work) {
    const turn = (turns.get(name) ?? Promise.resolve()).then(work, work)
    turns.set(name, turn)
    return turn
  },
}
