import { expect, test } from 'vitest'
import { allocateSavings, estimateWeeklyEarnings } from './goals'

test.each([
  ['no earnings', [0, 0, 0], 3, 0],
  ['a first partial week', [0, 0, 500], 1, 500],
  ['two complete weeks', [0, 400, 600], 7, 500],
  ['a week without earnings', [1500, 0, 0], 1, 700],
])('estimateWeeklyEarnings handles %s', (_, earned, weekday, expected) => {
  expect(estimateWeeklyEarnings(earned, weekday)).toBe(expected)
})

test("a goal's weeksLeft includes what the earlier goals still lack", () => {
  const goals = [{ priceCents: 100 }, { priceCents: 300 }, { priceCents: 200 }]
  expect(allocateSavings(goals, 150, 100)).toMatchObject([
    { savedCents: 100, weeksLeft: 0 },
    { savedCents: 50, weeksLeft: 3 },
    { savedCents: 0, weeksLeft: 5 },
  ])
})

test.each([0, -50])('weeksLeft is null at a weekly saving of %i', (weeklySavingCents) => {
  expect(allocateSavings([{ priceCents: 100 }], 0, weeklySavingCents)[0]?.weeksLeft).toBeNull()
})
