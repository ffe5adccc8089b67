import { join } from 'node:path'
import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import { ExpoRoot, router } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { fetch as fetchStream } from 'expo/fetch'
import { Keyboard, KeyboardAvoidingView, Linking, Modal, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { updateSignIn } from '@/shared/api/session'
import { FAMILY, PARENT_ID } from '../../../test/app/fake-family'
import { startFakeServer } from '../../../test/app/fake-server'
import { CHILD_ID } from '../../../test/app/fake-sign-in'
import { emitNativeEvent, setAppState } from '../../../test/app/phone'

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }))
jest.mock('expo/fetch', () => ({ fetch: jest.fn(() => new Promise(() => {})) }))
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }))
jest.useFakeTimers({
  now: new Date('2027-01-04T15:00:00Z'),
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
})

// With an empty Jest cache, importing every screen takes a minute or more.
const IMPORT_TIMEOUT_MS = 300_000
const INSETS = { top: 59, bottom: 34, left: 0, right: 0 }
const routes = getMockContext(join(__dirname, 'app'))
let server: ReturnType<typeof startFakeServer>

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(100))
const findText = (text: string) => screen.findByText(text)
const getScreenView = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View' as any)

async function launchApp(role: 'parent' | 'child' | null, url = 'tidyjar://') {
  const memberId = role === 'parent' ? PARENT_ID : CHILD_ID
  await updateSignIn(() => role && { ...server.signIn.issue(memberId).body, role })
  // The router reads the launch URL from Expo on iOS, and from React Native on Android.
  jest.mocked(getLinkingURL).mockReturnValue(url)
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url)
  render(<ExpoRoot context={routes} />)
  await flushTimers()
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false })
  await act(async () => void fireEvent.press(button))
}

async function openSheetWithInput() {
  await launchApp('parent')
  await pressButton('Quick actions')
  await pressButton('Adjust balance')
  await pressButton('5')
}

beforeAll(async () => {
  routes.keys().forEach((path) => routes(path))
  // The app's loader would catch an import error of these chunks.
  await import('@/lazy-screens/screens-chunk')
  await import('@/shared/ui/graphics/graphics-chunk')
  await import('@/features/capture-proof/ui/steps')
}, IMPORT_TIMEOUT_MS)

beforeEach(async () => {
  jest.clearAllMocks()
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS)
  server = startFakeServer()
  await updateSignIn(() => null)
  await setAppState('active')
})

test.each([
  [null, 'tidyjar://', "I'm a parent"],
  [null, 'tidyjar://join', 'Join your family'],
  [null, 'tidyjar://pauses', "I'm a parent"],
  ['parent', 'tidyjar://', 'Maya'],
  ['parent', 'tidyjar://pauses', 'No pauses'],
  ['parent', 'tidyjar://my-tasks', 'Settings'],
  ['parent', 'tidyjar://no-such-page', "This page isn't here"],
  ['child', 'tidyjar://', 'Make your bed'],
  ['child', 'tidyjar://pauses', 'Make your bed'],
] as const)('a launch as %s with %s shows "%s"', async (role, url, expectedText) => {
  server.addOccurrence()
  await launchApp(role, url)
  expect(await findText(expectedText)).toBeOnTheScreen()
})

test('Back on a deep-linked screen leads to the start', async () => {
  await launchApp('parent', 'tidyjar://pauses')
  await pressButton('Back')
  expect(await findText('Maya')).toBeOnTheScreen()
})

test("a child's tasks render on a device that doesn't know the family's time zone", async () => {
  const body = { ...FAMILY, timeZone: 'Europe/Atlantis' }
  server.once('/family', async () => ({ status: 200, body }))
  server.addOccurrence()
  await launchApp('child')
  expect(await findText('Make your bed')).toBeOnTheScreen()
})

test('Retry recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation()
  server.once('/family', async () => ({ status: 200, body: { ...FAMILY, days: null } }))
  await launchApp('parent')
  await pressButton('Retry')
  expect(await findText('Maya')).toBeOnTheScreen()
  consoleError.mockRestore()
})

test('the event stream closes in the background and reopens in the foreground', async () => {
  const listAbortedStates = () =>
    jest.mocked(fetchStream).mock.calls.map(([, init]) => init!.signal!.aborted)
  await launchApp('parent')
  await findText('Maya')
  await setAppState('background')
  expect(listAbortedStates()).toEqual([true])
  await setAppState('active')
  expect(listAbortedStates()).toEqual([true, false])
})

test('the network state is read again in the foreground', async () => {
  await launchApp(null)
  await setAppState('background')
  await setAppState('active')
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})

test('a screen starts below the status bar', async () => {
  await launchApp(null, 'tidyjar://sign-in')
  expect(getScreenView()).toHaveStyle({ paddingTop: INSETS.top })
})

test("a screen's footer moves above the keyboard", async () => {
  await launchApp(null, 'tidyjar://sign-in')
  const layout = { y: 0, height: 800 }
  fireEvent(getScreenView(), 'layout', { persist() {}, nativeEvent: { layout } })
  await emitNativeEvent(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: 500, height: 300 },
  })
  expect(getScreenView()).toHaveStyle({ paddingBottom: 300 - INSETS.bottom })
})

describe('a dialog over a sheet', () => {
  test('is a second native modal only on Android', async () => {
    await openSheetWithInput()
    await pressButton('Close')
    await findText('Discard your changes?')
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 1)
  })

  test('dismisses the keyboard', async () => {
    await openSheetWithInput()
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')
    await pressButton('Close')
    expect(dismissKeyboard).toHaveBeenCalled()
  })

  test('closes together with the sheet', async () => {
    await openSheetWithInput()
    await pressButton('Close')
    await pressButton('Discard')
    expect(screen.queryByText('Discard your changes?')).toBeNull()
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([])
  })
})

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const pressHardwareBack = () => emitNativeEvent('hardwareBackPress', {})

    test('closes a pushed screen', async () => {
      await launchApp('parent')
      await findText('Maya')
      await act(async () => router.push('/pauses'))
      await findText('No pauses')
      await pressHardwareBack()
      expect(screen.queryByText('No pauses')).toBeNull()
    })

    test('closes the quick actions', async () => {
      await launchApp('parent')
      await pressButton('Quick actions')
      await pressHardwareBack()
      expect(screen.queryByText('Adjust balance')).toBeNull()
    })

    test("asks before it discards a sheet's input", async () => {
      await openSheetWithInput()
      await act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose())
      expect(await findText('Discard your changes?')).toBeOnTheScreen()
    })

    test('asks before it discards an unsent photo', async () => {
      const { id } = server.addOccurrence()
      await launchApp('child')
      await findText('Make your bed')
      await act(async () => router.push(`/submit/${id}`))
      await pressButton('Take photo')
      await pressHardwareBack()
      expect(await findText('Leave without sending?')).toBeOnTheScreen()
    })
  })
}
