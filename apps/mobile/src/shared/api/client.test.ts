import { dataOf } from '@tidyjar/api'
import { api } from './client'
import { currentSignIn, restoreSignIn, updateSignIn } from './session'

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })

const SIGN_IN = {
  role: 'parent',
  memberId: 'sam',
  accessToken: 'old',
  refreshToken: 'first',
} as const
const RENEWED = { ...SIGN_IN, accessToken: 'new', refreshToken: 'second' }

const reply = (status: number, body = {}) =>
  new Response(JSON.stringify(body), {
    status,
    headers: { 'server-time': new Date().toISOString() },
  })

/** A server that takes only the renewed token, and answers a refresh as told. */
function serve(onRefresh: () => Response) {
  const refresh = jest.fn(onRefresh)
  global.fetch = (async (request: Request) => {
    if (request.url.endsWith('/auth/refresh')) return refresh()
    return request.headers.get('authorization') === 'Bearer new'
      ? reply(200, { name: 'Us' })
      : reply(401)
  }) as any
  return refresh
}

const readFamily = () => dataOf(api.GET('/family'))

beforeEach(() => updateSignIn(() => SIGN_IN))

test('simultaneous calls share one refresh, whose tokens survive a restart', async () => {
  const refresh = serve(() => reply(200, RENEWED))
  expect(await Promise.all([readFamily(), readFamily()])).toEqual([{ name: 'Us' }, { name: 'Us' }])
  expect(refresh).toHaveBeenCalledTimes(1)
  await restoreSignIn()
  expect(currentSignIn()).toEqual(RENEWED)
})

test.each([
  ['a 503', () => reply(503)],
  ["a captive portal's 401", () => new Response('Log in to the Wi-Fi', { status: 401 })],
  [
    'no connection',
    () => {
      throw new TypeError('Network request failed')
    },
  ],
])('%s from refresh signs nobody out', async (_, answer) => {
  serve(answer)
  await expect(readFamily()).rejects.toMatchObject({ code: 'UNREACHABLE' })
  expect(currentSignIn()).toEqual(SIGN_IN)
})

test('a 401 from refresh signs out', async () => {
  serve(() => reply(401))
  await expect(readFamily()).rejects.toMatchObject({ status: 401 })
  expect(currentSignIn()).toBeNull()
})

test('a response body that never settles times out', async () => {
  const response = Object.assign(reply(200), { text: () => new Promise(() => {}) })
  global.fetch = async () => response
  const error = readFamily().catch((reason) => reason)
  await jest.advanceTimersByTimeAsync(15_000)
  expect(await error).toMatchObject({ code: 'UNREACHABLE' })
})

test('a POST keeps its key until it is answered', async () => {
  const keys: unknown[] = []
  global.fetch = (async (request: Request) => {
    if (keys.push(request.headers.get('idempotency-key')) === 1) throw new TypeError('Reply lost')
    return reply(201)
  }) as any
  const addChild = () => api.POST('/children', { body: { displayName: 'Maya' } })
  await expect(addChild()).rejects.toMatchObject({ code: 'UNREACHABLE' })
  await addChild()
  await addChild()
  expect(keys[1]).toBe(keys[0])
  expect(keys[2]).not.toBe(keys[0])
})
