import { act } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native'

export function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock
  AppState.currentState = state
  return act(async () => calls.forEach(([, listener]) => listener(state)))
}

export const returnToApp = () => setAppState('active')

/** A long suspension: no JavaScript runs, and the overdue timers fire on resume. */
export async function suspendApp() {
  await setAppState('background')
  await act(() => jest.runOnlyPendingTimersAsync())
  await returnToApp()
}

export function emitNativeEvent(name: string, payload?: object) {
  return act(async () => DeviceEventEmitter.emit(name, payload))
}
