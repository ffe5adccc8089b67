import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as ImagePicker from 'expo-image-picker'
import { useKeepAwake } from 'expo-keep-awake'
import * as Linking from 'expo-linking'
import { router } from 'expo-router'
import { Video } from 'react-native-compressor'
import { useUploadQueue } from '@/entities/submission'
import { updateSignIn } from '@/shared/api/session'
import { createFormat, FormatContext } from '@/shared/lib/format'
import { ToastHost } from '@/shared/ui/toast'
import { allowed, lens } from '../../../../../../test/app/fake-camera'
import { cacheFile, phoneFiles } from '../../../../../../test/app/fake-files'
import { startFakeServer } from '../../../../../../test/app/fake-server'
import { refusal } from '../../../../../../test/app/fake-sign-in'
import { returnToApp } from '../../../../../../test/app/phone'
import { resumePick } from '../model/recovered-pick'
import Steps from './steps'

jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'denied' }),
}))
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))
jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn(), navigate: jest.fn() },
  useNavigation: jest.fn(),
}))
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }))
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })

const MB = 1024 ** 2
const launchPicker = jest.mocked(ImagePicker.launchImageLibraryAsync)
let server: ReturnType<typeof startFakeServer>

function App({ task }: { task: any }) {
  useUploadQueue()
  return (
    <FormatContext value={createFormat('USD', 'America/New_York', '2027-01-04')}>
      <Steps occurrence={task} />
      <ToastHost />
    </FormatContext>
  )
}

function open(proofType: string) {
  const task = server.addOccurrence({ proofType })
  render(<App task={task} />)
  return task
}

async function press(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false })
  await act(async () => fireEvent.press(button))
}

function pick(asset: object) {
  launchPicker.mockResolvedValueOnce({ assets: [asset] } as any)
  return press('Choose from gallery')
}

async function sendAndExpect(content: string) {
  await press('Send')
  await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1))
  expect([...server.media.values()]).toEqual([content])
}

beforeEach(async () => {
  jest.clearAllMocks()
  phoneFiles.clear()
  Object.assign(allowed, { camera: true, microphone: true, asked: [] })
  server = startFakeServer()
  await updateSignIn(() => null)
  await jest.advanceTimersByTimeAsync(0)
  await updateSignIn(() => server.signIn.issue().body)
})

test('a photo asks only for the camera, is shrunk, shows its progress and leaves no file behind', async () => {
  let finishUpload = () => {}
  server.once('/proofs', () => new Promise<void>((resolve) => (finishUpload = resolve)))
  open('photo')
  await press('Take photo')
  await press('Retake')
  await press('Flip camera')
  expect(screen.getByTestId('camera').props.facing).toBe('front')
  await press('Take photo')
  await press('Send')
  expect(await screen.findByText('50%')).toBeVisible()
  await act(async () => finishUpload())
  await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1))
  expect([...server.media.values()]).toEqual(['photo, height 2048, jpeg'])
  expect(allowed.asked).not.toContain('microphone')
  screen.unmount()
  expect([...phoneFiles.keys()]).toEqual([])
})

test.each([true, false])(
  'a video counts down and fits the limit (microphone: %s)',
  async (microphone) => {
    allowed.microphone = microphone
    open('video')
    await press('Start recording')
    await act(() => jest.advanceTimersByTimeAsync(18_000))
    expect(screen.getByText('42 seconds left')).toBeVisible()
    const { mute, videoBitrate } = screen.getByTestId('camera').props
    expect([mute, screen.queryByText(/no sound/) !== null]).toEqual([!microphone, !microphone])
    expect((videoBitrate / 8) * 61).toBeLessThan(50 * MB)
    expect(lens.recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' })
    await press('Stop recording')
    await sendAndExpect('video')
  },
)

test('the auto-lock is disabled during a recording', async () => {
  open('video')
  await press('Start recording')
  expect(useKeepAwake).toHaveBeenCalled()
})

test('a recording that the system ends in the background can be sent on return', async () => {
  open('video')
  await press('Start recording')
  await act(async () => lens.stopRecording())
  await returnToApp()
  await sendAndExpect('video')
})

test('a HEIC from the gallery is sent as a JPEG', async () => {
  open('photo')
  await pick({ type: 'image', uri: cacheFile('heic'), width: 800, height: 600 })
  await sendAndExpect('heic, jpeg')
})

test('check 11: a long video is refused untouched, and a large one is compressed', async () => {
  open('video')
  await pick({ type: 'video', uri: cacheFile('long', 90 * MB), duration: 75_000 })
  expect(await screen.findByText(/75 seconds long. The limit is 60 seconds/)).toBeVisible()
  expect(Video.compress).not.toHaveBeenCalled()

  jest.mocked(Video.compress).mockResolvedValueOnce(cacheFile('still large', 51 * MB))
  await pick({ type: 'video', uri: cacheFile('large', 90 * MB), duration: 60_900 })
  expect(await screen.findByText(/The limit is 50 MB/)).toBeVisible()
  expect([...phoneFiles.keys()]).toEqual([])

  jest.mocked(Video.compress).mockResolvedValueOnce(cacheFile('compressed', 23 * MB))
  await pick({ type: 'video', uri: cacheFile('large', 90 * MB), duration: 60_900 })
  await sendAndExpect('compressed')
})

test('with camera and gallery denied it leads to the settings, and notices the change', async () => {
  allowed.camera = false
  open('photo')
  await screen.findByText('The camera is turned off')
  launchPicker.mockRejectedValueOnce(new Error('User rejected permissions'))
  await press('Choose from gallery')
  expect(await screen.findByText(/isn't allowed to open your gallery/)).toBeVisible()
  await press('Open Settings')
  expect(Linking.openSettings).toHaveBeenCalled()

  allowed.camera = true
  await returnToApp()
  await press('Take photo')
  await sendAndExpect('photo, height 2048, jpeg')
})

test('a pick during which Android ended the app comes back to its task', async () => {
  const task = open('photo')
  launchPicker.mockReturnValueOnce(new Promise(() => {}))
  await press('Choose from gallery')
  screen.unmount()

  const assets = [{ type: 'image', uri: cacheFile('picked'), width: 4000, height: 3000 }]
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce({ assets } as any)
  await resumePick()
  expect(router.navigate).toHaveBeenCalledWith(`/submit/${task.id}`)
  render(<App task={task} />)
  await sendAndExpect('picked, width 2048, jpeg')
})

test('a full device or a refusal keeps the photo on screen, and offline it is left to the queue', async () => {
  open('photo')
  await press('Take photo')
  jest.spyOn(phoneFiles, 'set').mockImplementationOnce(() => {
    throw new Error('No space left on device')
  })
  await press('Send')
  expect(await screen.findByText(/couldn't save your work/)).toBeVisible()

  server.once('/proofs', async () => refusal(413, 'MEDIA_FULL', 'The space is full.'))
  await press('Send')
  expect(await screen.findByText('The space is full.')).toBeVisible()
  expect(router.back).not.toHaveBeenCalled()

  server.isReachable = false
  await press('Send')
  expect(await screen.findByText(/Saved! We will send it/)).toBeVisible()
  expect(router.back).toHaveBeenCalledTimes(1)
})
