import type { OccurrenceStatus } from '@tidyjar/api/inputs/occurrence'
import type { Assignment, ProofType, TaskIcon } from '@tidyjar/api/inputs/task'
import type { Day, WallTime } from '@tidyjar/dates'

export const EXCUSE_CAUSES = ['parent', 'edit', 'pause'] as const

export interface Occurrence {
  id: string
  taskId: string
  /** For an unclaimed job, the child to whom it is being offered. */
  childId: string
  assignment: Assignment
  claimedAt: Date | null
  dueDate: Day
  /** The first day on which it can be submitted. */
  availableFrom: Day
  /** When an edit or a zone change moved its day. Work completed before then is never too early. */
  postponedAt: Date | null
  dueTime: WallTime | null
  title: string
  notes: string
  checklist: string[]
  icon: TaskIcon
  rewardCents: number
  proofType: ProofType
  autoApprove: boolean
  status: OccurrenceStatus
  /** When a `todo` or a `rejected` becomes `missed`. */
  expiresAt: Date
  /** When it became `missed` or `excused`. */
  closedAt: Date | null
  excuseCause: (typeof EXCUSE_CAUSES)[number] | null
  proofId: string | null
  submittedAt: Date | null
  completedAt: Date | null
  arrivedLate: boolean
  /** The proof has the same content as an earlier photo of the family. */
  samePhoto: boolean
  /** When the child last withdrew a submission. */
  takenBackAt: Date | null
  rejectReason: string | null
  praise: string | null
  /** With `decidedAt`, set only while a parent's decision stands. */
  decidedBy: string | null
  decidedAt: Date | null
}

/** What a decision replaced, kept as JSON for its undo. */
export interface EarlierState {
  status: OccurrenceStatus
  decidedBy?: string | null
  decidedAt?: string
  closedAt?: string
}

/** The sweep marks an expired occurrence within a minute; rules must not wait for it. */
export function hasExpired(
  occurrence: Pick<Occurrence, 'status' | 'expiresAt'>,
  now: Date,
): boolean {
  return (
    (occurrence.status === 'todo' || occurrence.status === 'rejected') &&
    occurrence.expiresAt <= now
  )
}
