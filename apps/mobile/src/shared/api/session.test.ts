import { randomUUID } from 'expo-crypto'
import { secureStorage } from '../lib/secure-storage'
import {
  currentSignIn,
  deviceSignIns,
  restoreSignIn,
  setActiveMember,
  updateSignIn,
} from './session'
import { MAX_SIGN_INS, readSignIn } from './session-storage'

const SECURE_STORE_LIMIT_BYTES = 2048

const makeLargestSignIn = () => ({
  role: 'child' as const,
  memberId: randomUUID(),
  accessToken: 'a'.repeat(200),
  refreshToken: 'r'.repeat(76),
  profile: { displayName: '🦊'.repeat(30), avatarColor: '#7443e0', pinVersion: 'v'.repeat(43) },
  pinDigest: 'd'.repeat(64),
  pinAttempts: { failureCount: 0, lockedUntil: new Date().toISOString() },
})

test('a full device restores every sign-in from values of under 2 KB', async () => {
  const write = jest.spyOn(secureStorage, 'write')
  const signIns = Array.from({ length: MAX_SIGN_INS }, makeLargestSignIn)
  for (const signIn of signIns) {
    await setActiveMember(null)
    await updateSignIn(() => signIn)
  }
  const sizes = write.mock.calls.map(([, value]) => new TextEncoder().encode(value ?? '').length)
  expect(Math.max(...sizes)).toBeLessThan(SECURE_STORE_LIMIT_BYTES)

  deviceSignIns.set([])
  await restoreSignIn()
  expect(deviceSignIns.get()).toEqual(signIns)
})

test("a restart after a hand-over finds the child's sign-in and no parent token", async () => {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' }
  const handOver = { parentEmail: 'sam@tidyjar.test' }
  await updateSignIn(() => ({ ...tokens, role: 'parent', memberId: 'sam' }))
  expect(await readSignIn('sam')).not.toBeNull()
  await updateSignIn(() => ({ ...tokens, role: 'child', memberId: 'maya', handOver }))

  deviceSignIns.set([])
  await restoreSignIn()
  expect(currentSignIn()).toMatchObject({ role: 'child', handOver })
  expect(await readSignIn('sam')).toBeNull()
})
