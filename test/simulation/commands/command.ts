import type { Child, Family, Occurrence } from '../model/state'
import type { Random } from '../random'

/** One API request, together with its effect on the model. */
export interface Command {
  /** Names the target in the trace, since ids differ between runs. */
  subject: string
  /** The sender. Undefined for a parent. */
  child?: Child
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  body?: object
  /** Runs when the request arrives. `createdId` is the `id` in the server's reply. */
  applyToModel: (createdId: string) => void
  /** The occurrence that the reply describes. */
  occurrence?: Occurrence
}

export interface CommandGenerator {
  name: string
  weight: number
  /** The probability that the request arrives in a later step, as from an offline queue. */
  delayProbability?: number
  /** Whether both parents may send it simultaneously. Their order must not affect the result. */
  allowsRace?: boolean
  /** Whether the occurrences are compared afterwards. */
  changesPlan?: boolean
  /** Returns undefined if the family has nothing to apply the command to. */
  generateCommand: (family: Family, random: Random) => Command | undefined
}

export function formatInstant(instant: number): string {
  return new Date(instant).toISOString()
}

export function describeOccurrence({ task, dueDate, child }: Occurrence): string {
  return `${dueDate} ${task.title} ${child?.name ?? 'unclaimed'}`
}

/** Picks among the matching occurrences whose id is known, mostly one of the latest three. */
export function pickOccurrence(
  family: Family,
  random: Random,
  matches: (occurrence: Occurrence) => unknown,
): Occurrence | undefined {
  const candidates = family.occurrences
    .filter((occurrence) => occurrence.id && matches(occurrence))
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate))
  if (candidates.length === 0) return undefined
  return random.pickItem(candidates.slice(random.drawBoolean(0.7) ? -3 : -15))
}

export function createOccurrenceRequest(occurrence: Occurrence, action: string) {
  return {
    subject: `${describeOccurrence(occurrence)} (${occurrence.state.status})`,
    method: 'POST' as const,
    path: `/occurrences/${occurrence.id}/${action}`,
    occurrence,
  }
}
