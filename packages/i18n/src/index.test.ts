import { expect, test } from 'vitest'
import { pickLanguage, pickLocale } from '.'

test.each([
  ['es-MX,es;q=0.9,en;q=0.8', 'es-MX'],
  ['fr-CA, ES-us;q=0.5', 'es-US'],
  ['es-419', 'es-419'],
  ['es-Latn', 'es'],
  ['de-DE', 'en'],
  ['*', 'en'],
  ['', 'en'],
])('Accept-Language "%s" resolves to %s', (header, expected) => {
  const tags = header.split(',')
  expect(pickLocale(tags, pickLanguage(tags))).toBe(expected)
})
