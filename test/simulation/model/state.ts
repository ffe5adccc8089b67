import { getLocalDay } from './calendar'

export type Status = 'todo' | 'submitted' | 'approved' | 'rejected' | 'missed' | 'excused'
export type Jar = 'spend' | 'save' | 'give'

/** The parts of an amount that belong to Save and Give. Spend has the remainder. */
export interface Split {
  saveCents: number
  giveCents: number
}

export interface LedgerEntry extends Split {
  type: 'task' | 'allowance' | 'bonus' | 'payout' | 'adjustment' | 'interest' | 'transfer'
  amountCents: number
  createdAt: number
}

export interface AllowanceRule {
  amountCents: number
  frequency: 'weekly' | 'monthly'
  weekday: number
  monthDay: number
  enabled: boolean
}

export interface InterestRule {
  rateBasisPoints: number
  capCents: number
  enabled: boolean
}

export interface Child {
  id: string
  name: string
  ledger: LedgerEntry[]
  percentages?: { savePercent: number; givePercent: number }
  allowance?: AllowanceRule & { nextDay: string }
  interest?: InterestRule & { nextDay: string }
  /** The paydays so far, including those that a pause skipped. */
  allowanceDays: string[]
  interestDays: string[]
}

export interface TaskFields {
  title: string
  rewardCents: number
  childIds: string[]
  assignment: 'each' | 'rotate' | 'claim'
  recurrence: 'once' | 'daily' | 'weekdays' | 'monthly'
  weekdays: number[]
  intervalWeeks: number
  monthDay: number
  startDate: string
  endDate: string | null
  allowEarly: boolean
  autoApprove: boolean
  archived: boolean
}

export interface Task extends TaskFields {
  id: string
  createdAt: number
}

/** The part of an occurrence that an undo restores. */
export interface OccurrenceState {
  status: Status
  closedAt?: number
  excuseCause?: 'parent' | 'edit' | 'pause'
  submittedAt?: number
  decision?: { decidedAt: number; previousState: OccurrenceState }
}

export interface Occurrence {
  /** Unknown until the server has listed the occurrence. */
  id?: string
  task: Task
  /** Undefined for an unclaimed job. */
  child?: Child
  /** The turn was taken over from a paused sibling. */
  isSubstitute: boolean
  dueDate: string
  availableFrom: string
  expiresAt: number
  /** When an edit or a zone change made it unavailable again. */
  postponedAt?: number
  rewardCents: number
  state: OccurrenceState
  wasTakenBack?: boolean
  /** One for each approval so far, oldest first. */
  rewards?: { childId: string; amountCents: number; split: Split }[]
}

export interface PauseFields {
  from: string
  to: string
  repeatWeeks: number | null
  repeatUntil: string | null
  pausesAllowance: boolean
}

export interface Pause extends PauseFields {
  id: string
  /** Undefined for the whole family. */
  child?: Child
}

export interface StreakRuleFields {
  days: number
  bonusCents: number
  repeatable: boolean
}

export interface StreakRule extends StreakRuleFields {
  id: string
  startedAt: number
  countsFrom: string
}

export interface Bonus {
  child: Child
  /** Undefined once the rule has been removed or restarted. */
  rule?: StreakRule
  detachedAt?: number
  day: string
  amountCents: number
  split: Split
}

export interface Family {
  now: number
  timeZone: string
  timeZoneSetAt: number
  today: string
  children: Child[]
  tasks: Task[]
  occurrences: Occurrence[]
  pauses: Pause[]
  streakRules: StreakRule[]
  paidBonuses: Bonus[]
  revokedBonuses: Bonus[]
}

/** Thrown, before any change to the model, for a request that the server must refuse. */
export class ExpectedRefusal extends Error {}

export function refuseUnless(condition: unknown, reason: string): asserts condition {
  if (!condition) throw new ExpectedRefusal(reason)
}

export function createFamily(
  now: number,
  timeZone: string,
  children: Pick<Child, 'id' | 'name'>[],
): Family {
  return {
    now,
    timeZone,
    timeZoneSetAt: now,
    today: getLocalDay(now, timeZone),
    children: children.map((child) => ({
      ...child,
      ledger: [],
      allowanceDays: [],
      interestDays: [],
    })),
    tasks: [],
    occurrences: [],
    pauses: [],
    streakRules: [],
    paidBonuses: [],
    revokedBonuses: [],
  }
}
