import fc from 'fast-check'
import { expect, test } from 'vitest'
import { amountText, CURRENCY_CODES, decimalText, limitCentsOf, readAmount } from './index'

test.each([
  ['3.8', 'USD', 380],
  ['3,80', 'USD', 380],
  [' $3.80 ', 'USD', 380],
  ['3.80 usd', 'USD', 380],
  ['.5', 'USD', 50],
  ['5.', 'USD', 500],
  ['0', 'USD', 0],
  ['-$1.50', 'USD', -150],
  ['1,234.56', 'USD', 123456],
  ['1.234,56', 'USD', 123456],
  ['1 234,56 €', 'EUR', 123456],
  ['1,23,456.00', 'INR', 12345600],
  ['１２', 'JPY', 12],
  ['1,234', 'JPY', 1234],
  ['1.234', 'KWD', 1234],
])('reads %j in %s as %i', (typed, currency, cents) => {
  expect(readAmount(typed, currency)).toEqual({ cents })
})

test.each([
  ['', 'USD', 'empty'],
  ['1,234', 'USD', 'ambiguous'],
  ['1.234', 'USD', 'ambiguous'],
  ['1,234', 'KWD', 'ambiguous'],
  ['0.125', 'USD', 'tooPrecise'],
  ['1.5', 'JPY', 'tooPrecise'],
  ['50c', 'USD', 'notAnAmount'],
  ['50¢', 'USD', 'notAnAmount'],
  ['1e3', 'USD', 'notAnAmount'],
  ['1 5', 'USD', 'notAnAmount'],
  ['1.2.3', 'USD', 'notAnAmount'],
  ['.', 'USD', 'notAnAmount'],
  ['9'.repeat(20), 'USD', 'tooLarge'],
])('refuses %j in %s as %s', (typed, currency, problem) => {
  expect(readAmount(typed, currency).problem).toBe(problem)
})

test('an amount formatted and typed back is unchanged', () => {
  const locales = 'en-US de-DE fr-FR es-MX es-ES de-CH en-IN ar-EG fa-IR sv-SE ja-JP pt-BR he-IL'
  fc.assert(
    fc.property(
      fc.integer({ min: -99_999_999, max: 99_999_999 }),
      fc.constantFrom(...CURRENCY_CODES),
      fc.constantFrom(...locales.split(' ')),
      (cents, currency, locale) => {
        expect(readAmount(amountText(cents, currency, locale), currency, locale)).toEqual({ cents })
        expect(readAmount(decimalText(cents, currency), currency, locale)).toEqual({ cents })
      },
    ),
    { seed: 1, numRuns: 3000 },
  )
})

test('limits grow for currencies with small units', () => {
  expect(['USD', 'JPY', 'KWD', 'INR', 'KRW'].map(limitCentsOf)).toEqual([
    50_000, 50_000, 50_000, 500_000, 500_000,
  ])
})
