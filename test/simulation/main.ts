import { parseArgs } from 'node:util'
import { z } from 'zod'
import { formatFailure, getCohortIndex, runCohort } from './cohort'

const USAGE = 'Usage: npm run simulate -- [--seed N] [--families N] [--months N] [--trace N]'

const countField = z.coerce.number().int().min(1)
const optionsSchema = z.object({
  seed: z.coerce.number().int().min(0).default(0),
  families: countField.default(1),
  months: countField.default(4),
  trace: countField.optional(),
})

function readOptions() {
  const option = { type: 'string' } as const
  try {
    const options = { seed: option, families: option, months: option, trace: option }
    return optionsSchema.parse(parseArgs({ options }).values)
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error))
    console.error(USAGE)
    process.exit(2)
  }
}

const options = readOptions()
const seeds = Array.from({ length: options.families }, (_, index) => options.seed + index)
const eventCounts = new Map<string, number>()
const failedSeeds: number[] = []

for (const cohortIndex of new Set(seeds.map(getCohortIndex))) {
  const cohortSeeds = seeds.filter((seed) => getCohortIndex(seed) === cohortIndex)
  for (const result of await runCohort(cohortSeeds, options.months)) {
    const { seed, outcomes, model } = result.family
    const entries = model.children
      .flatMap((child) => child.ledger)
      .map(({ type, amountCents }) => `ledger entry: ${type}${amountCents < 0 ? ', negative' : ''}`)
    for (const event of [...outcomes, ...entries])
      eventCounts.set(event, (eventCounts.get(event) ?? 0) + 1)
    if (!result.failure) continue
    failedSeeds.push(seed)
    console.log(`${formatFailure(result, options.months, options.trace)}\n`)
  }
  console.log(`Finished seeds ${cohortSeeds[0]} to ${cohortSeeds.at(-1)}`)
}

for (const event of [...eventCounts.keys()].sort())
  console.log(`${String(eventCounts.get(event)).padStart(8)}  ${event}`)
console.log(`Passed: ${(seeds.length - failedSeeds.length) * options.months} family-months`)
if (failedSeeds.length > 0) {
  console.log(`Failed seeds: ${failedSeeds.join(', ')}`)
  process.exitCode = 1
}
