import { readAmount } from '@tidyjar/money'
import { afterKey, notationOf } from './notation'

const NAMES: Record<string, string> = { '.': 'mark', '<': 'erase' }

function press(keys: string, currency: string, locale: string, start = '') {
  const notation = notationOf(currency, locale)
  return [...keys].reduce((text, key) => afterKey(text, NAMES[key] ?? key, notation), start)
}

test.each([
  ['4.50', 'USD', 'en-US', '4.50', 450],
  ['4.509', 'EUR', 'de-DE', '4,50', 450],
  ['.5', 'USD', 'en-US', '0.5', 50],
  ['007', 'USD', 'en-US', '7', 700],
  ['1..2.', 'USD', 'en-US', '1.2', 120],
  ['12.<<3', 'USD', 'en-US', '13', 1300],
  ['1.2345', 'KWD', 'de-DE', '1,234', 1234],
  ['3.25', 'EGP', 'ar-EG', '3٫25', 325],
  ['1500', 'JPY', 'ja-JP', '1500', 1500],
])('the keys %s in %s and %s type %s', (keys, currency, locale, text, cents) => {
  expect(press(keys, currency, locale)).toBe(text)
  expect(readAmount(text, currency, locale)).toEqual({ cents })
})

test("the keys go on from a real keyboard's decimal comma", () => {
  expect(press('.05', 'USD', 'en-US', '3,8')).toBe('3,80')
})

test('the sign goes where the locale puts it, and a currency without decimals has no mark', () => {
  expect(notationOf('EUR', 'fr-FR')).toEqual({
    signBefore: '',
    signAfter: '€',
    mark: ',',
    decimals: 2,
  })
  expect(notationOf('JPY', 'en-US')).toEqual({
    signBefore: '¥',
    signAfter: '',
    mark: '',
    decimals: 0,
  })
})
