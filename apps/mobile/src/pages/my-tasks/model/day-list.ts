import { isUnclaimed } from '@tidyjar/api'
import { shiftDay, timeAt } from '@tidyjar/dates'
import { canSubmitOn, type Occurrence } from '@/entities/occurrence'
import type { QueuedSubmission } from '@/entities/submission'
import type { Format } from '@/shared/lib/format'

export interface Sent extends Pick<Occurrence, 'id' | 'title'> {
  /** Absent for an upload whose day has left the server's list. */
  occurrence?: Occurrence
  upload?: QueuedSubmission
}

export interface OpenTask extends Occurrence {
  isLate: boolean
}

interface OpenSections {
  toDo: OpenTask[]
  /** Due on a later day, but available now. */
  early: OpenTask[]
  /** Extra jobs that no child has claimed. */
  jobs: OpenTask[]
  /** Those that ran out of time while the device was offline. */
  expired: OpenTask[]
}

interface SentSections {
  sent: Sent[]
  /** Proofs from earlier days that await review. */
  waiting: Sent[]
  /** Approved with praise since yesterday, and not otherwise on today's list. */
  praised: Sent[]
  /** Today's that need nothing more from the child, such as the excused. */
  closed: Sent[]
}

export type DayList = OpenSections & SentSections

function getOpenSection(
  occurrence: Occurrence,
  now: Date,
  { today }: Format,
): keyof OpenSections | null {
  if (new Date(occurrence.expiresAt) <= now)
    return occurrence.assignment === 'claim' ? null : 'expired'
  if (!canSubmitOn(occurrence, today)) return null
  if (isUnclaimed(occurrence)) return 'jobs'
  return occurrence.dueDate > today && occurrence.status === 'todo' ? 'early' : 'toDo'
}

function getSentSection(
  occurrence: Occurrence,
  { today, dayOf }: Format,
): keyof SentSections | null {
  const { status, dueDate, excuseCause, submittedAt, decidedAt, praise } = occurrence
  if (status === 'missed' || status === 'excused') {
    return dueDate === today && excuseCause !== 'edit' && excuseCause !== 'pause' ? 'closed' : null
  }
  if (dueDate === today || (submittedAt && dayOf(submittedAt) === today)) return 'sent'
  if (status === 'submitted') return 'waiting'
  return praise && decidedAt && dayOf(decidedAt) >= shiftDay(today, -1) ? 'praised' : null
}

function getDeadline({ dueDate, dueTime }: Occurrence): string {
  return `${dueDate} ${dueTime ?? '24:00'}`
}

/** Picks today's tasks out of a list that may be days old, and lays the upload queue over them. */
export function buildDayList(
  occurrences: Occurrence[],
  queue: ReadonlyMap<string, QueuedSubmission>,
  now: Date,
  format: Format,
): DayList {
  const list: DayList = {
    toDo: [],
    early: [],
    jobs: [],
    expired: [],
    sent: [],
    waiting: [],
    praised: [],
    closed: [],
  }
  const localNow = `${format.today} ${timeAt(now, format.timeZone)}`
  const uploads = [...queue.values()].filter(({ status }) => status !== 'refused')
  const unlisted = new Map(uploads.map((upload) => [upload.occurrenceId, upload]))

  for (const occurrence of occurrences) {
    const { id, title, status } = occurrence
    const row = { id, title, occurrence, upload: unlisted.get(id) }
    if (unlisted.delete(id)) list.sent.push(row)
    else if (status === 'todo' || status === 'rejected') {
      const section = getOpenSection(occurrence, now, format)
      const isLate = status === 'todo' && getDeadline(occurrence) < localNow
      if (section) list[section].push({ ...occurrence, isLate })
    } else {
      const section = getSentSection(occurrence, format)
      if (section) list[section].push(row)
    }
  }

  for (const [id, upload] of unlisted) list.sent.unshift({ id, title: upload.title, upload })
  list.toDo.sort((a, b) => getDeadline(a).localeCompare(getDeadline(b)))
  return list
}
