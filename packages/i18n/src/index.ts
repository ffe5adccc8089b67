import { createInstance } from 'i18next'
import { en } from './locales/en'
import { es } from './locales/es'

export const CATALOGUES = { en, es }

export type Language = keyof typeof CATALOGUES

export const LANGUAGES = Object.keys(CATALOGUES) as [Language, ...Language[]]

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${KeysOf<Texts[Key]>}`
}[keyof Texts & string]

/** A path into the catalogue. A text with `_one` and `_other` forms is chosen by `count`. */
export type TextKey = KeysOf<typeof en>
export type TextValues = Record<string, string | number>
export type Translate = (key: TextKey, values?: TextValues) => string

const i18next = createInstance()
void i18next.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: CATALOGUES[language] }]),
  ),
  fallbackLng: 'en',
  initAsync: false,
  // Texts end up in React text nodes and plain-text mail, never in markup.
  interpolation: { escapeValue: false },
})

export function translator(language: Language): Translate {
  return (key, values) => i18next.t(key, { ...values, lng: language })
}

/** The first of these language tags that has a catalogue, or else English. */
export function pickLanguage(tags: readonly string[]): Language {
  const wanted = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0])
  return wanted.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en'
}

/** `language` with the region of the first tag in that language (`es-MX`), or else `language`. */
export function pickLocale(tags: readonly string[], language: Language): string {
  const pattern = new RegExp(`^${language}-([a-z]{2}|\\d{3})\\b`, 'i')
  const region = tags.map((tag) => pattern.exec(tag.trim())?.[1]).find(Boolean)
  return region ? `${language}-${region.toUpperCase()}` : language
}
