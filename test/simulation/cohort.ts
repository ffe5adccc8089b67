import { startSimulationServer } from './server'
import { SimulatedFamily } from './simulated-family'
import { createTimeline, type Tick } from './timeline'

/** Seeds 0 to 9 share a server and a timeline, as do 10 to 19, and so on. */
const COHORT_SIZE = 10

export interface FamilyResult {
  family: SimulatedFamily
  /** Why the family stopped early. */
  failure?: string
}

export function getCohortIndex(seed: number): number {
  return Math.floor(seed / COHORT_SIZE)
}

async function runStep(result: FamilyResult, tick: Tick): Promise<void> {
  try {
    await result.family.runStep(tick)
  } catch (error) {
    // The history usually shows which occurrence or ledger entry is behind a wrong total.
    const historyError = await result.family.compareHistory().catch(String)
    result.failure = [...new Set([String(error), historyError])].join('\n').trim()
  }
}

/** Runs seeds of one cohort side by side. A family's steps don't depend on which others run. */
export async function runCohort(seeds: number[], monthCount: number): Promise<FamilyResult[]> {
  const timeline = createTimeline(getCohortIndex(seeds[0]!), monthCount)
  const start = timeline[0]!.now
  const server = await startSimulationServer(start)
  try {
    const families = await server.runWithWorker(() =>
      Promise.all(seeds.map((seed) => SimulatedFamily.create(server, seed, start))),
    )
    const results: FamilyResult[] = families.map((family) => ({ family }))
    for (const tick of timeline) {
      const running = results.filter(({ failure }) => !failure)
      if (running.length === 0) break
      server.setClock(tick.now)
      if (tick.runsSweep) await server.runSweep()
      await Promise.all(running.map((result) => runStep(result, tick)))
    }
    return results
  } finally {
    await server.stop()
  }
}

export function formatFailure(
  { family, failure }: FamilyResult,
  monthCount: number,
  traceLength = 15,
): string {
  return [
    `Seed ${family.seed} failed in ${family.model.timeZone}. Its last steps, in local time:`,
    ...family.trace.slice(-traceLength).map((line) => `  ${line}`),
    failure,
    `Replay: npm run simulate -- --seed ${family.seed} --months ${monthCount}`,
  ].join('\n')
}
