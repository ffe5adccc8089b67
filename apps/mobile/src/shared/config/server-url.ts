import Constants from 'expo-constants'

const configured: unknown = Constants.expoConfig?.extra?.serverUrl
if (typeof configured !== 'string')
  throw new Error('Set EXPO_PUBLIC_SERVER_URL when you build the app.')

export const SERVER_URL: string = configured
