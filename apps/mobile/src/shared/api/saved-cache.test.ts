import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { sealedStorage } from '../lib/sealed-storage'
import { secureStorage } from '../lib/secure-storage'
import { queryClient } from './query-client'
import { restoreCache, restoredMember } from './saved-cache'
import { setActiveMember, updateMemberSignIn, updateSignIn } from './session'

// The phone's AES module, on Node's. Like Android's, it takes only bytes.
jest.mock('expo-crypto', () => {
  const { subtle, randomBytes, randomUUID } = require('node:crypto')
  const run = async (
    use: 'encrypt' | 'decrypt',
    { hex }: any,
    iv: Uint8Array,
    data: Uint8Array,
  ) => {
    const key = await subtle.importKey('raw', Buffer.from(hex, 'hex'), 'AES-GCM', false, [use])
    return new Uint8Array(Buffer.from(await subtle[use]({ name: 'AES-GCM', iv }, key, data)))
  }
  const keyOf = (hex: string) => ({ hex, encoded: () => hex })
  return {
    randomUUID,
    AESEncryptionKey: { import: keyOf, generate: () => keyOf(randomBytes(32).toString('hex')) },
    AESSealedData: { fromCombined: (bytes: Uint8Array) => bytes },
    aesDecryptAsync: (bytes: Uint8Array, key: object) =>
      run('decrypt', key, bytes.subarray(0, 12), bytes.subarray(12)),
    async aesEncryptAsync(bytes: Uint8Array, key: object) {
      const iv = randomBytes(12)
      const sealed = Buffer.concat([iv, await run('encrypt', key, iv, bytes)])
      return { combined: () => sealed.toString('base64') }
    },
  }
})

const WAIT_OPTIONS = { timeout: 30_000, interval: 200 }

async function savedData(name: string) {
  const { clientState } = JSON.parse((await sealedStorage.getItem(name))!)
  return Object.fromEntries(
    clientState.queries.map(({ queryKey, state }: any) => [queryKey[0], state.data]),
  )
}

const signIn = (memberId: string) =>
  updateSignIn(() => ({ role: 'child', memberId, accessToken: 'access', refreshToken: 'refresh' }))

function saveBalance(memberId: string, balanceCents: number) {
  return waitFor(async () => {
    queryClient.setQueryData([memberId], { balanceCents })
    expect(await savedData(`cache.${memberId}`)).toEqual({ [memberId]: { balanceCents } })
  }, WAIT_OPTIONS)
}

async function addSiblings(memberIds: string[]) {
  for (const memberId of memberIds) {
    await setActiveMember(null)
    await signIn(memberId)
    await saveBalance(memberId, 100)
  }
}

beforeAll(async () => {
  await sealedStorage.setItem('cache.earlier', 'left by a crash')
  await restoreCache()
})
afterEach(() => updateSignIn(() => null))

test('starting wipes a cache that belongs to nobody who is signed in', async () => {
  expect(await AsyncStorage.getItem('cache.earlier')).toBeNull()
  expect(await secureStorage.read('cache.earlier')).toBeNull()
})

test('a full cache keeps the newest answers and the first page of a list', async () => {
  await signIn('sam')
  queryClient.setQueryData(['old'], '€'.repeat(400_000), { updatedAt: 1 })
  queryClient.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [null, 'next'] })
  await waitFor(async () => {
    queryClient.setQueryData(['family'], { name: 'Müller 🏡' })
    expect(await savedData('cache.sam')).toEqual({
      list: { pages: ['first'], pageParams: [null] },
      family: { name: 'Müller 🏡' },
    })
  }, WAIT_OPTIONS)
})

test("a pending save neither outlives a sign-out nor reaches the next member's cache", async () => {
  for (const memberId of ['maya', 'theo']) {
    await signIn(memberId)
    for (const balanceCents of [100, 200, 300]) await saveBalance(memberId, balanceCents)
  }
  expect(await AsyncStorage.getItem('cache.maya')).toBeNull()
  expect(await secureStorage.read('cache.maya')).toBeNull()
})

test("a profile switch restores that child's cache and nothing of the sibling's", async () => {
  await addSiblings(['ana', 'ben'])
  await setActiveMember('ana')
  await waitFor(() => expect(restoredMember.get()?.memberId).toBe('ana'), WAIT_OPTIONS)
  expect(queryClient.getQueriesData({})).toEqual([[['ana'], { balanceCents: 100 }]])
})

test("signing out an inactive child deletes only that child's cache", async () => {
  await addSiblings(['cleo', 'dan'])
  await updateMemberSignIn('cleo', () => null)
  await waitFor(
    async () => expect(await AsyncStorage.getItem('cache.cleo')).toBeNull(),
    WAIT_OPTIONS,
  )
  expect(await savedData('cache.dan')).toEqual({ dan: { balanceCents: 100 } })
})
