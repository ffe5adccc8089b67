// Hermes lacks these.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
])
  delete Intl[name]
delete Intl.NumberFormat.prototype.formatToParts
delete Intl.DateTimeFormat.prototype.formatRange
delete Array.prototype.toSorted
delete Array.fromAsync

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
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  expoConfig: { scheme: 'tidyjar', extra: { serverUrl: 'https://tidyjar.test' } },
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
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('expo-camera', () => require('./fake-camera'))
jest.mock('expo-file-system', () => require('./fake-files'))
jest.mock('expo-image', () => ({ Image: 'Image' }))
jest.mock('expo-image-manipulator', () => require('./fake-camera'))
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }))
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }))
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}))
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: 'GestureHandlerRootView',
}))
jest.mock('react-native-reanimated', () => ({}))
jest.mock('@shopify/react-native-skia', () => ({ Canvas: 'Canvas', RoundedRect: 'RoundedRect' }))
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons')
// Class names become styles in the bundler, which these tests don't run.
jest.mock('uniwind', () => ({
  withUniwind: (component) => component,
  useCSSVariable: () => '#000000',
  useUniwind: () => ({ theme: 'light' }),
  Uniwind: { setTheme: jest.fn() },
}))
