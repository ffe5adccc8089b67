import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { LANGUAGES } from '@tidyjar/i18n'
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest'

const ROOT = join(import.meta.dirname, '../..')
const APP = join(ROOT, 'apps/mobile')
const require = createRequire(join(APP, 'package.json'))

let manifest: any
let infoPlist: Record<string, unknown>

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  )
  const { android, ios } = JSON.parse(output)['_internal'].modResults
  manifest = android.manifest.manifest
  infoPlist = ios.infoPlist
})

const namesOf = (nodes: any[]): string[] =>
  nodes.map(({ $ }) => $['android:name'].split('.').at(-1))
const isRemoved = ({ $ }: any) => $['tools:node'] === 'remove'

/** Android's build merges these into the app's manifest, which Expo's introspection doesn't show. */
function librariesPermissions() {
  return Object.keys(require(join(ROOT, 'package-lock.json')).packages)
    .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]+name="[^"]*\.(\w+)"/g),
    ])
    .map((match) => match[1]!)
}

test('Android grants the app only what it uses', () => {
  const permissions = manifest['uses-permission']
  const blocked = namesOf(permissions.filter(isRemoved))
  const declared = new Set([...namesOf(permissions), ...librariesPermissions()])
  expect([...declared].filter((name) => !blocked.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'RECORD_AUDIO',
    'VIBRATE',
  ])
})

test('Android sends no backup and no QR reader metrics to Google', () => {
  const [application] = manifest.application
  expect(application.$['android:allowBackup']).toBe('false')
  expect(namesOf(application.service.filter(isRemoved))).toContain('TransportBackendDiscovery')
})

test('iOS can ask only for what the app uses', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    // iOS asks if the server's address is on the local network.
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
})

test('each iOS permission text has a Spanish translation', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))
  expect(Object.keys(require(join(APP, 'app.json')).expo.locales.es.ios).sort()).toEqual(
    keys.sort(),
  )
})

test('the phone apps declare every language of the catalogue', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES)
})

function getServerUrl(setting: string) {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', setting)
  onTestFinished(() => void vi.unstubAllEnvs())
  return require(join(APP, 'app.config.js'))({ config: {} }).extra.serverUrl
}

test("a build uses the origin of the server's address", () => {
  expect(getServerUrl(' https://Tidyjar.example.com/home/')).toBe('https://tidyjar.example.com')
})

test("a build fails if the server's address has no scheme", () => {
  expect(() => getServerUrl('tidyjar.example.com:3000')).toThrow('EXPO_PUBLIC_SERVER_URL')
})
