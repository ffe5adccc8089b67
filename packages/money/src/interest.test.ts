import { expect, test } from 'vitest'
import { calculateInterest, parseBasisPoints, projectInterest } from './interest'

const TERMS = { rateBasisPoints: 1000, capCents: 115 }

test.each([
  [999, 99],
  [5000, 115],
  [9, 0],
  [-1000, 0],
])('the interest on %i is %i', (savingsCents, expected) => {
  expect(calculateInterest(savingsCents, TERMS)).toBe(expected)
})

test('projectInterest compounds, and caps each month', () => {
  expect(projectInterest(1000, TERMS, 3)).toBe(100 + 110 + 115)
})

test.each([
  ['5', 500],
  [' 1,5 % ', 150],
  ['.25', 25],
  ['0.07', 7],
  ['２０％', 2000],
])('parseBasisPoints reads %j as %i', (text, expected) => {
  expect(parseBasisPoints(text)).toBe(expected)
})

test.each(['', '%', '.', '-1', '1.234', '1e2', 'five'])('parseBasisPoints rejects %j', (text) => {
  expect(parseBasisPoints(text)).toBeNull()
})
