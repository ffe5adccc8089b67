import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { queryClient } from '@/shared/api/query-client'
import { currentSignIn } from '@/shared/api/session'
import { startFakeServer } from '../../../../../../test/app/fake-server'
import { JOIN_CODE } from '../../../../../../test/app/fake-sign-in'
import { JoinScreen } from './join-screen'

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))
const joinButton = () => screen.getByRole('button', { name: 'Join' })

async function open() {
  render(
    <QueryClientProvider client={queryClient}>
      <JoinScreen />
    </QueryClientProvider>,
  )
  await pass()
}

async function enter(code: string) {
  fireEvent.changeText(screen.getByLabelText('Join code'), code)
  fireEvent.press(joinButton())
  await pass()
}

test('five wrong codes lock entry across a restart, and it opens again after 15 minutes', async () => {
  startFakeServer()
  await open()
  for (let attempt = 1; attempt <= 4; attempt++) await enter('AAAA-AAAA')
  expect(screen.getByText('Wrong code, try 4')).toBeVisible()
  await enter('AAAA-AAAA')
  expect(screen.getByText(/locked for 15 minutes/)).toBeVisible()

  screen.unmount()
  await pass(14 * 60_000)
  await open()
  expect(screen.getByText(/locked for 1 minute\./)).toBeVisible()
  expect(joinButton()).toBeDisabled()

  await pass(61_000)
  await enter(JOIN_CODE)
  expect(currentSignIn()).toMatchObject({ role: 'child' })
})
