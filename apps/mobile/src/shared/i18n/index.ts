import { pickLanguage, translator } from '@tidyjar/i18n'
import { getLocales } from 'expo-localization'

const deviceTags = getLocales().map((locale) => locale.languageTag)

/** Decides how dates, times and amounts are written. */
export const LOCALE = deviceTags[0] ?? 'en-US'

export const language = pickLanguage(deviceTags)

export const t = translator(language)
