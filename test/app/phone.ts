import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

/** Tells everyone who has listened that the app is in the foreground again. */
export function returnToApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock
  return act(async () => calls.forEach(([, listener]) => listener('active')))
}
