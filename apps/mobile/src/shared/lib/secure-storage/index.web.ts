import { createStore, del, get, set } from 'idb-keyval'
import type { SecureStorage } from './types'

interface Sealed {
  iv: Uint8Array<ArrayBuffer>
  data: ArrayBuffer
}

const KEY_NAME = 'sealing-key'
const secrets = createStore('tidyjar-secrets', 'secrets')
const otherTabs = new BroadcastChannel('tidyjar-secrets')

let sealingKey: Promise<CryptoKey> | undefined

/** The key can't be exported, so not even this page can read it out. */
function getKey(): Promise<CryptoKey> {
  return (sealingKey ??= secureStorage.exclusively(KEY_NAME, async () => {
    const saved = await get<CryptoKey>(KEY_NAME, secrets)
    if (saved) return saved
    const made = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ])
    await set(KEY_NAME, made, secrets)
    return made
  }))
}

export const secureStorage: SecureStorage = {
  isAvailable: isSecureContext,
  async read(name) {
    const sealed = await get<Sealed>(name, secrets)
    if (!sealed) return null
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, await getKey(), sealed.data),
    )
  },
  async write(name, value) {
    if (value === null) await del(name, secrets)
    else {
      const iv = crypto.getRandomValues(new Uint8Array(12))
      const data = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await getKey(),
        new TextEncoder().encode(value),
      )
      await set(name, { iv, data } satisfies Sealed, secrets)
    }
    otherTabs.postMessage(name)
  },
  exclusively: async (name, work) => navigator.locks.request(name, work),
  onOutsideWrite(listener) {
    otherTabs.addEventListener('message', (event: MessageEvent<string>) => listener(event.data))
  },
}
