// What only a phone can run, replaced for every test of the app.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'https://tidyjar.test' } },
}))
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  }
})
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons')
// Class names become styles in the bundler, which these tests don't run.
jest.mock('uniwind', () => ({
  withUniwind: (component) => component,
  useCSSVariable: () => '#000000',
  useUniwind: () => ({ theme: 'light' }),
  Uniwind: { setTheme: jest.fn() },
}))
