import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import {
  currentSignIn,
  deviceMemberIds,
  setActiveMember,
  updateMemberSignIn,
  updateSignIn,
} from '@/shared/api/session'
import {
  queueSubmission,
  RefusedSubmissions,
  unsentCount,
  useQueuedSubmissions,
  useUploadQueue,
} from '..'
import { cacheFile, phoneFiles } from '../../../../../../test/app/fake-files'
import { startFakeServer } from '../../../../../../test/app/fake-server'
import { CHILD_ID, refusal } from '../../../../../../test/app/fake-sign-in'
import { returnToApp, suspendApp } from '../../../../../../test/app/phone'

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })

let server: ReturnType<typeof startFakeServer>

function Queue({ listed }: { listed?: any[] }) {
  useUploadQueue()
  const statuses = [...useQueuedSubmissions(listed).values()].map(({ status }) => status)
  return (
    <>
      <Text testID="statuses">{statuses.join()}</Text>
      <RefusedSubmissions />
    </>
  )
}

const statuses = () => screen.getByTestId('statuses').props.children
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))
const savedFiles = () => [...phoneFiles.keys()].filter((uri) => uri.startsWith('file:///documents'))

async function queuePhoto(content = 'bed', task = server.addOccurrence()) {
  const uri = cacheFile(content)
  await act(() =>
    queueSubmission({
      occurrenceId: task.id,
      title: task.title,
      file: { uri, mediaType: 'photo' },
    }),
  )
  phoneFiles.delete(uri)
  await pass()
  return task
}

beforeEach(async () => {
  server = startFakeServer()
  for (const memberId of deviceMemberIds.get()) await updateMemberSignIn(memberId, () => null)
  await jest.advanceTimersByTimeAsync(0)
  await updateSignIn(() => server.signIn.issue().body)
  render(<Queue />)
  await pass()
})

test('work outlives a restart and its token, and keeps the moment it was done', async () => {
  server.isReachable = false
  const completedAt = new Date().toISOString()
  const task = await queuePhoto()
  await queuePhoto('a second tap', task)
  expect(statuses()).toBe('waiting')

  screen.unmount()
  await pass(86_400_000)
  server.isReachable = true
  server.signIn.expireAccess()
  render(<Queue />)
  await pass()
  expect(task).toMatchObject({ status: 'submitted', completedAt })
  expect([...server.media]).toEqual([[task.proofId, 'bed']])
  expect(savedFiles()).toEqual([])
})

test('an upload without progress for a minute is restarted', async () => {
  server.once('/proofs', () => new Promise(() => {}))
  const task = await queuePhoto()
  await pass(59_000)
  expect(statuses()).toBe('sending')
  await pass(2000)
  expect(task.status).toBe('submitted')
})

test('an upload that continued while the app was suspended is not aborted on resume', async () => {
  let finishUpload = () => {}
  server.once('/proofs', () => new Promise<void>((resolve) => (finishUpload = resolve)))
  const task = await queuePhoto()
  await suspendApp()
  expect(statuses()).toBe('sending')
  finishUpload()
  await pass()
  expect(task.status).toBe('submitted')
})

test("it backs off after a 503, a 429 and a proxy's 413, and none is a refusal", async () => {
  server.once('/proofs', async () => refusal(503, 'STORAGE_UNAVAILABLE'))
  server.once('/proofs', async () => refusal(429, 'THROTTLED'))
  server.once('/proofs', async () => new Response('{"message":"Too large"}', { status: 413 }))
  const task = await queuePhoto()
  await pass(1000 + 2000 + 3999)
  expect(statuses()).toBe('waiting')
  await pass(1)
  expect(task.status).toBe('submitted')
})

test.each([
  ['the connection', () => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline))],
  ['the app', returnToApp],
])('it tries at once when %s is back', async (_, comeBack) => {
  server.isReachable = false
  const task = await queuePhoto()
  server.isReachable = true
  await act(async () => comeBack())
  await pass()
  expect(task.status).toBe('submitted')
})

test('a proof that the server has dropped is uploaded again', async () => {
  server.once('/submit', async () => server.media.clear())
  const task = await queuePhoto()
  await pass(1000)
  expect([...server.media]).toEqual([[task.proofId, 'bed']])
})

test('a task that no longer asks for proof is sent without it', async () => {
  server.once('/proofs', async () => refusal(422, 'PROOF_NOT_NEEDED'))
  const task = await queuePhoto()
  expect([task.status, task.proofId]).toEqual(['submitted', undefined])
})

test("a refusal shows the server's message, blocks nothing and keeps its file", async () => {
  server.once('/proofs', async () => refusal(413, 'MEDIA_FULL', 'The space is full.'))
  const refused = await queuePhoto()
  const next = await queuePhoto('dog')
  await pass(600_000)
  expect(screen.getByText('The space is full.')).toBeVisible()
  expect([refused.status, next.status]).toEqual(['todo', 'submitted'])

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  await pass()
  expect(server.media.get(refused.proofId)).toBe('bed')
})

test('a file that has left the device is reported, and not tried forever', async () => {
  server.isReachable = false
  await queuePhoto()
  phoneFiles.clear()
  await pass(1000)
  expect(screen.getByText(/no longer on this device/)).toBeVisible()
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }))
  await pass()
  expect(unsentCount()).toBe(0)
})

test('an item counts as sent until the list has caught up, and never hides a rejection', async () => {
  const task = server.addOccurrence()
  screen.rerender(<Queue listed={[{ ...task }]} />)
  await queuePhoto('bed', task)
  expect(statuses()).toBe('sent')

  screen.rerender(<Queue listed={[{ ...task, status: 'rejected' }]} />)
  expect(statuses()).toBe('')
  await pass(1000)
  await queuePhoto('a tidier bed', task)
  expect(statuses()).toBe('sent')
})

test('a parent signing the device out wipes the queue', async () => {
  server.isReachable = false
  await queuePhoto()
  expect([unsentCount(), savedFiles().length]).toEqual([1, 1])
  server.signIn.removeDevice()
  server.isReachable = true
  await pass(1000)
  expect([currentSignIn(), savedFiles()]).toEqual([null, []])

  await act(() => updateSignIn(() => server.signIn.issue().body))
  await pass(60_000)
  expect([unsentCount(), server.media.size]).toEqual([0, 0])
})

describe('on a shared device', () => {
  async function switchToSibling() {
    await act(() => setActiveMember(null))
    await act(() => updateSignIn(() => server.signIn.issue('theo').body))
  }

  test("an inactive child's item uploads with that child's renewed token", async () => {
    server.isReachable = false
    const task = await queuePhoto()
    server.signIn.expireAccess()
    await switchToSibling()
    server.isReachable = true
    await pass(1000)
    expect(task).toMatchObject({ status: 'submitted', submittedBy: CHILD_ID })
  })

  test("a child's refused item is hidden from the sibling", async () => {
    server.once('/proofs', async () => refusal(413, 'MEDIA_FULL', 'The space is full.'))
    await queuePhoto()
    await switchToSibling()
    expect([statuses(), unsentCount()]).toEqual(['', 0])
    expect(screen.queryByText('The space is full.')).toBeNull()
  })

  test("a remote sign-out deletes only that child's items", async () => {
    server.isReachable = false
    await queuePhoto('bed')
    await switchToSibling()
    await queuePhoto('dog')
    server.signIn.removeDevice(CHILD_ID)
    server.isReachable = true
    await pass(1000)
    expect([...server.media.values()]).toEqual(['dog'])
    expect([deviceMemberIds.get(), savedFiles()]).toEqual([['theo'], []])
  })
})
