import { DAY_MS } from '@tidyjar/dates'
import { withSavedKey } from './saved-key'

async function keyOfLostReply(body: object) {
  const send = jest.fn().mockRejectedValue(new Error('lost'))
  await expect(withSavedKey(body, Date.now(), send)).rejects.toThrow('lost')
  return send.mock.calls[0][0]
}

const keyOfSuccess = (body: object, formOpenedAtMs = Date.now()) =>
  withSavedKey(body, formOpenedAtMs, async (key) => key)

test('a request keeps its key until it succeeds', async () => {
  const key = await keyOfLostReply({ amountCents: 400 })
  expect(await keyOfSuccess({ amountCents: 400 })).toBe(key)
  expect(await keyOfSuccess({ amountCents: 400 })).not.toBe(key)
})

test('another amount, or the same one on another day, is another request', async () => {
  const first = await keyOfLostReply({ amountCents: 400 })
  const second = await keyOfLostReply({ amountCents: 500 })
  expect(second).not.toBe(first)
  expect(await keyOfSuccess({ amountCents: 500 }, Date.now() + DAY_MS)).not.toBe(second)
})
