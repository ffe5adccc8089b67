import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { SERVER_URL } from '../config/server-url'

const PROBE_OFFLINE_MS = 3000

/** Until a call fails, the calls themselves show that the server is there. */
let isProbing = false

export function isFromServer(response: Response): boolean {
  return response.headers.has('server-time')
}

/** Checks the connection whenever a call's outcome contradicts what we believe of it. */
export function noteReached(isReached: boolean): void {
  if (isReached === onlineManager.isOnline()) return
  isProbing = true
  void NetInfo.refresh()
}

/** Tells the queries when the server can be reached, and when the app returns to the foreground. */
export function watchConnection(): () => void {
  // By default NetInfo would ask Google, and Wi-Fi that doesn't lead to our server would count.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityTest: async (response) => isFromServer(response),
    reachabilityShouldRun: () => isProbing,
    reachabilityShortTimeout: PROBE_OFFLINE_MS,
  })
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && !(isProbing && isInternetReachable === false)),
  )
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    // iOS sends no network events in the background, so the app could stay offline on return.
    if (state === 'active') void NetInfo.refresh()
  })
  return () => {
    stopListening()
    foreground.remove()
  }
}
