import AsyncStorage from '@react-native-async-storage/async-storage'
import { LANGUAGES, pickLanguage, translator, type Language, type Translate } from '@tidyjar/i18n'
import { getLocales, useLocales } from 'expo-localization'
import { useEffect } from 'react'
import { createStore, useStore } from '../lib/store'
import { setDocumentLanguage } from './document-language'

const STORAGE_KEY = 'language'

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number]

interface LanguageState {
  preference: LanguagePreference
  language: Language
  /** `language` with the device's region, such as `es-US`. */
  languageTag: string
}

function resolveState(preference: LanguagePreference, deviceLocales = getLocales()): LanguageState {
  const deviceTags = deviceLocales.map((locale) => locale.languageTag)
  const language = preference === 'system' ? pickLanguage(deviceTags) : preference
  const { regionCode } = deviceLocales[0]
  return { preference, language, languageTag: regionCode ? `${language}-${regionCode}` : language }
}

const state = createStore(resolveState('system'))

state.subscribe(() => setDocumentLanguage(getLanguage()))

/** The device's locale, for amounts and numbers only. Dates and times take `getLanguageTag()`. */
export const LOCALE = getLocales()[0].languageTag

export function getLanguage(): Language {
  return state.get().language
}

/** The locale for dates, times and the `Accept-Language` header. */
export function getLanguageTag(): string {
  return state.get().languageTag
}

/** Uses the language at the time of the call, so it must not be called at module level. */
export const t: Translate = (key, values) => translator(getLanguage())(key, values)

export const subscribeToLanguage = state.subscribe

export function useLanguageState(): LanguageState {
  return useStore(state)
}

/** The preference is stored per device, and is kept after a sign-out. */
export function setLanguagePreference(preference: LanguagePreference): Promise<void> {
  state.set(resolveState(preference))
  return AsyncStorage.setItem(STORAGE_KEY, preference)
}

export async function restoreLanguagePreference(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY)
  state.set(resolveState(LANGUAGE_PREFERENCES.find((value) => value === stored) ?? 'system'))
}

/** Android and browsers change the device's locales without restarting the app. */
export function useDeviceLocaleSync(): void {
  const deviceLocales = useLocales()
  useEffect(() => state.set(resolveState(state.get().preference, deviceLocales)), [deviceLocales])
}
