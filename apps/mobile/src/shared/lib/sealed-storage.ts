import AsyncStorage from '@react-native-async-storage/async-storage'
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'
import { secureStorage } from './secure-storage'

// Base64 adds a third, and Android can't read an entry of more than 2 MB.
const MAX_BYTES = 1024 * 1024

async function findKey(name: string): Promise<AESEncryptionKey | null> {
  const saved = await secureStorage.read(name)
  return saved === null ? null : AESEncryptionKey.import(saved, 'hex')
}

async function makeKey(name: string): Promise<AESEncryptionKey> {
  const key = await AESEncryptionKey.generate()
  await secureStorage.write(name, await key.encoded('hex'))
  return key
}

/** For text too long for secure storage, which keeps only each entry's AES-GCM key. */
export const sealedStorage = {
  async getItem(name: string): Promise<string | null> {
    const [key, base64] = await Promise.all([findKey(name), AsyncStorage.getItem(name)])
    if (!key || !base64) return null
    // On Android, `fromCombined` takes only bytes, whatever its type says.
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
    return new TextDecoder().decode(await aesDecryptAsync(AESSealedData.fromCombined(bytes), key))
  },

  setItem(name: string, text: string): Promise<void> {
    return secureStorage.exclusively(name, async () => {
      const bytes = new TextEncoder().encode(text)
      if (bytes.length > MAX_BYTES) throw new RangeError('The text is too long to store')
      const sealed = await aesEncryptAsync(bytes, (await findKey(name)) ?? (await makeKey(name)))
      await AsyncStorage.setItem(name, await sealed.combined('base64'))
    })
  },

  removeItem(name: string): Promise<void> {
    return secureStorage.exclusively(name, async () => {
      await secureStorage.write(name, null)
      await AsyncStorage.removeItem(name)
    })
  },
}
