import { secureStorage } from '@/shared/lib/secure-storage'
import { withSavedKey } from './saved-key'

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto')
  return { randomUUID, CryptoDigestAlgorithm: { SHA256: 'sha256' }, digestStringAsync: hash }
})

const ADJUSTMENT = { amountCents: 500, note: 'Tooth fairy' }

/** Sends `body` without getting a reply, and returns the key that it used. */
async function sendWithoutReply(body: object): Promise<string> {
  const send = jest.fn().mockRejectedValue(new Error('timeout'))
  await expect(withSavedKey(body, Date.now(), send)).rejects.toThrow('timeout')
  return send.mock.calls[0][0]
}

test('a retry has the same key', async () => {
  expect(await sendWithoutReply(ADJUSTMENT)).toBe(await sendWithoutReply(ADJUSTMENT))
})

test('another body has another key', async () => {
  const firstKey = await sendWithoutReply(ADJUSTMENT)
  expect(await sendWithoutReply({ ...ADJUSTMENT, amountCents: 100 })).not.toBe(firstKey)
})

test('the stored attempt holds no family text', async () => {
  const write = jest.spyOn(secureStorage, 'write')
  await sendWithoutReply(ADJUSTMENT)
  expect(write.mock.calls).toEqual([[expect.any(String), expect.not.stringContaining('Tooth')]])
})
