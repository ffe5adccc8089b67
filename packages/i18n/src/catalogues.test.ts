import { describe, expect, test } from 'vitest'
import { CATALOGUES, LANGUAGES } from '.'

const PLURAL_SUFFIX = /_(one|other)$/

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  )
}

const getStem = (key: string) => key.replace(PLURAL_SUFFIX, '')

/** A `_one` form may spell out its count ("in a minute"), so `count` is ignored there. */
function listPlaceholders(key: string, text: string) {
  const placeholders = new Set(text.match(/{{.*?}}/g))
  if (key.endsWith('_one')) placeholders.delete('{{count}}')
  return [...placeholders].sort().join()
}

const english = new Map(flattenTexts(CATALOGUES.en))

// A translation may have plural forms for a text that has only one form in English.
describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const texts = new Map(flattenTexts(CATALOGUES[language]))
  const keys = [...texts.keys()]
  const getSource = (key: string) => english.get(key) ?? english.get(getStem(key))

  test('has a text for every English key', () => {
    const missingKeys = [...english.keys()].filter(
      (key) => !texts.get(key) && !texts.get(`${key}_other`),
    )
    expect(missingKeys).toEqual([])
  })

  test('has no key that English lacks', () => {
    expect(keys.filter((key) => !getSource(key))).toEqual([])
  })

  test('uses the placeholders of the English text', () => {
    const mismatchedKeys = keys.filter(
      (key) =>
        listPlaceholders(key, texts.get(key)!) !== listPlaceholders(key, getSource(key) ?? ''),
    )
    expect(mismatchedKeys).toEqual([])
  })

  test('has both forms of every plural', () => {
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => [`${getStem(key)}_one`, `${getStem(key)}_other`])
    expect(expectedKeys.filter((key) => !texts.get(key))).toEqual([])
  })

  test('has the plural rule that i18next falls back to on Hermes', () => {
    const rules = new Intl.PluralRules(language)
    for (let count = 0; count <= 200; count++)
      expect(rules.select(count)).toBe(count === 1 ? 'one' : 'other')
  })
})
