import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useJoinedChildren } from '@/entities/session'
import { deviceSignIns, restoreSignIn, updateSignIn } from '@/shared/api/session'
import { startFakeServer } from '../../../../../../test/app/fake-server'
import { JOIN_CODE } from '../../../../../../test/app/fake-sign-in'
import { PinEntry } from './pin-entry'

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto')
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  }
})
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })

const onVerified = jest.fn(async () => {})
const advanceTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))
let server: ReturnType<typeof startFakeServer>

function PinScreen() {
  const signIn = useJoinedChildren()[0]!
  const child = { ...signIn.profile, hasPin: signIn.profile.pinVersion !== null }
  return <PinEntry signIn={signIn} child={child} prompt="Type your PIN." onVerified={onVerified} />
}

async function restartApp() {
  screen.unmount()
  onVerified.mockClear()
  deviceSignIns.set([])
  await restoreSignIn()
  render(<PinScreen />)
  await advanceTime()
}

async function enterPin(pin: string, repeatCount = 1) {
  for (let attempt = 0; attempt < repeatCount; attempt++) {
    for (const digit of pin) fireEvent.press(screen.getByLabelText(digit))
    await advanceTime()
  }
}

// Each test starts offline, on a device where PIN 1111 was once verified online.
beforeEach(async () => {
  server = startFakeServer()
  server.signIn.setPin('1111')
  await updateSignIn(() => server.signIn.join({ code: JOIN_CODE }).body as any)
  render(<PinScreen />)
  await enterPin('1111')
  server.isReachable = false
  await restartApp()
})

test('the correct PIN is accepted offline', async () => {
  await enterPin('1111')
  expect(onVerified).toHaveBeenCalledTimes(1)
})

test('the failure count and the lockout survive a restart', async () => {
  await enterPin('0000', 4)
  expect(screen.getByText(/1 try left/)).toBeVisible()
  await restartApp()
  await enterPin('0000')
  await restartApp()
  await enterPin('1111')
  expect(screen.getByText(/locked for 15 minutes/)).toBeVisible()
  expect(onVerified).not.toHaveBeenCalled()
})

test('the lockout ends after 15 minutes', async () => {
  await enterPin('0000', 5)
  jest.setSystemTime(Date.now() + 15 * 60_000)
  await advanceTime(1000)
  await enterPin('1111')
  expect(onVerified).toHaveBeenCalledTimes(1)
})

test('the correct PIN resets the failure count', async () => {
  await enterPin('0000', 4)
  await enterPin('1111')
  await restartApp()
  await enterPin('0000')
  expect(screen.getByText(/4 tries left/)).toBeVisible()
})

test('a new PIN is accepted before the next poll', async () => {
  server.isReachable = true
  server.signIn.setPin('2222')
  await enterPin('2222')
  expect(onVerified).toHaveBeenCalledTimes(1)
})

test('a new PIN ends the lockout and invalidates the old PIN', async () => {
  await enterPin('0000', 5)
  server.isReachable = true
  server.signIn.setPin('2222')
  await advanceTime(5000)
  await enterPin('1111')
  expect(screen.getByText(/4 tries left/)).toBeVisible()
})

test('a new PIN that was never entered online asks for a connection', async () => {
  server.isReachable = true
  server.signIn.setPin('2222')
  await advanceTime(5000)
  server.isReachable = false
  await enterPin('2222')
  expect(screen.getByText(/needs a connection the first time/)).toBeVisible()
})

test('a removed PIN is replaced by instructions', async () => {
  server.isReachable = true
  server.signIn.setPin(null)
  await advanceTime(5000)
  expect(screen.getByText('Maya needs a PIN')).toBeVisible()
})
