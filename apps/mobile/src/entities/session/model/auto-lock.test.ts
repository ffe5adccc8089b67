import { AppState, type AppStateStatus } from 'react-native'
import {
  currentMember,
  setActiveMember,
  updateMemberSignIn,
  updateSignIn,
} from '@/shared/api/session'
import { startAutoLock } from './auto-lock'

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })

const addListener = jest.spyOn(AppState, 'addEventListener')
const getActiveId = () => currentMember.get()?.memberId

async function setAppState(state: AppStateStatus, durationMinutes = 0) {
  addListener.mock.lastCall![1](state)
  await jest.advanceTimersByTimeAsync(durationMinutes * 60_000)
}

async function joinChild(memberId: string) {
  const profile = { displayName: memberId, avatarColor: '#000000', pinVersion: '1' }
  await setActiveMember(null)
  await updateSignIn(() => ({
    role: 'child',
    memberId,
    accessToken: '',
    refreshToken: '',
    profile,
  }))
}

beforeEach(async () => {
  await joinChild('maya')
  await joinChild('theo')
  await startAutoLock()
})

test('a shared device locks after 10 minutes in the background', async () => {
  await setAppState('background', 10)
  await setAppState('active')
  expect(getActiveId()).toBeUndefined()
})

test('a shared device locks at startup if the app was killed in the background', async () => {
  await setAppState('background', 10)
  await startAutoLock()
  expect(getActiveId()).toBeUndefined()
})

test('time in the foreground does not count toward the timeout', async () => {
  await setAppState('background', 9)
  await setAppState('active', 60)
  await startAutoLock()
  expect(getActiveId()).toBe('theo')
})

test('a device with one child never locks', async () => {
  await updateMemberSignIn('maya', () => null)
  await setAppState('background', 60)
  await setAppState('active')
  expect(getActiveId()).toBe('theo')
})
