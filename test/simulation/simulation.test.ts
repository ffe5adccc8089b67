import { expect, test } from 'vitest'
import { formatFailure, runCohort } from './cohort'

const SEEDS = [0, 1, 2]
const MONTH_COUNT = 1
const TIMEOUT_MS = 240_000

test('the server agrees with the model after every step', { timeout: TIMEOUT_MS }, async () => {
  const results = await runCohort(SEEDS, MONTH_COUNT)
  const failures = results.filter(({ failure }) => failure)
  expect(failures.map((result) => formatFailure(result, MONTH_COUNT)).join('\n\n')).toBe('')
  for (const { family } of results) expect(family.outcomes.length).toBeGreaterThan(50)
})
