import AsyncStorage from '@react-native-async-storage/async-storage'
import { renderHook } from '@testing-library/react-native'
import { getLocales } from 'expo-localization'
import { z } from 'zod'
import {
  getLanguage,
  getLanguageTag,
  restoreLanguagePreference,
  setLanguagePreference,
  t,
  useDeviceLocaleSync,
} from '.'
import { send } from '../api/send'
import { blankOr } from '../lib/form'
import { createFormat } from '../lib/format'

jest.mock('expo-localization', () => {
  // Hermes lacks these. They are deleted here because this factory runs before the first `t` call.
  for (const name of ['PluralRules', 'ListFormat', 'DisplayNames', 'RelativeTimeFormat', 'Locale'])
    Reflect.deleteProperty(Intl, name)
  const getMockLocales = jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }])
  return { getLocales: getMockLocales, useLocales: getMockLocales }
})

function setDeviceLocales(...tags: string[]) {
  const locales = tags.map((tag) => ({ languageTag: tag, regionCode: tag.split('-')[1] }))
  jest.mocked(getLocales).mockReturnValue(locales as any)
}

beforeEach(async () => {
  setDeviceLocales('en-US')
  await setLanguagePreference('system')
})

test.each([
  [['es-MX'], 'es-MX'],
  [['ca-ES', 'es-ES', 'en-US'], 'es-ES'],
  [['de-DE'], 'en-DE'],
  [['es'], 'es'],
])('the device locales %j resolve to %s', async (tags, expected) => {
  setDeviceLocales(...tags)
  await restoreLanguagePreference()
  expect(getLanguageTag()).toBe(expected)
})

test("a stored preference overrides the device's language", async () => {
  await AsyncStorage.setItem('language', 'es')
  await restoreLanguagePreference()
  expect(getLanguage()).toBe('es')
})

test("a change of the device's language applies without a restart", () => {
  const { rerender } = renderHook(useDeviceLocaleSync)
  setDeviceLocales('es-US')
  rerender(undefined)
  expect(getLanguage()).toBe('es')
})

describe('in Spanish on a US device', () => {
  beforeEach(() => setLanguagePreference('es'))

  test('plural forms are selected without Intl.PluralRules', () => {
    expect(Intl.PluralRules).toBeUndefined()
    expect(t('streaks.daysLeft', { count: 1 })).toBe('Falta 1 día')
    expect(t('streaks.daysLeft', { count: 2 })).toBe('Faltan 2 días')
  })

  test('dates are in Spanish', () => {
    expect(createFormat('USD', 'UTC', '2027-01-04').day('2027-01-04', 'weekday')).toBe('lunes')
  })

  test("amounts keep the device's format", () => {
    expect(createFormat('USD', 'UTC', '2027-01-04').amount(123_450)).toBe('$1,234.50')
  })

  test('form errors are in Spanish', () => {
    const { error } = blankOr(z.string().min(8)).safeParse('short')
    expect(error?.issues[0]?.message).toBe('Usa al menos 8 caracteres.')
  })

  test('a request names the language and the region', async () => {
    const headers = { 'server-time': new Date().toISOString() }
    const fetchMock = jest.fn().mockResolvedValue(new Response('{}', { headers }))
    global.fetch = fetchMock
    await send(new Request('https://tidyjar.test/api/family'))
    expect(fetchMock.mock.calls[0][0].headers.get('accept-language')).toBe('es-US')
  })
})
