import { timeAt } from '@tidyjar/dates'
import type { Occurrence } from '@/entities/occurrence'
import type { QueuedSubmission } from '@/entities/submission'
import type { Format } from '@/shared/lib/format'

export interface Sent extends Pick<Occurrence, 'id' | 'title'> {
  /** Absent for an upload whose day has left the server's list. */
  occurrence?: Occurrence
  upload?: QueuedSubmission
}

export interface DayList {
  toDo: (Occurrence & { isLate: boolean })[]
  sent: Sent[]
  /** Today's that need nothing more from the child, such as the excused. */
  closed: Sent[]
  /** Those that ran out of time while the device was offline. */
  expired: Occurrence[]
}

/** Picks today's tasks out of a list that may be days old, and lays the upload queue over them. */
export function dayList(
  occurrences: Occurrence[],
  queue: ReadonlyMap<string, QueuedSubmission>,
  now: Date,
  { today, timeZone, dayOf }: Format,
): DayList {
  const list: DayList = { toDo: [], sent: [], closed: [], expired: [] }
  const time = timeAt(now, timeZone)
  const uploads = [...queue.values()].filter(({ status }) => status !== 'refused')
  const unlisted = new Map(uploads.map((upload) => [upload.occurrenceId, upload]))

  for (const occurrence of occurrences) {
    const { id, title, status, dueDate, dueTime, submittedAt } = occurrence
    const row = { id, title, occurrence, upload: unlisted.get(id) }
    if (unlisted.delete(id)) list.sent.push(row)
    else if (status === 'todo' || status === 'rejected') {
      const isPastDue = dueDate < today || (dueTime !== null && time > dueTime)
      if (new Date(occurrence.expiresAt) <= now) list.expired.push(occurrence)
      else if (dueDate <= today || status === 'rejected')
        list.toDo.push({ ...occurrence, isLate: status === 'todo' && isPastDue })
    } else if (status === 'submitted' || status === 'approved') {
      if (dueDate === today || (submittedAt && dayOf(submittedAt) === today)) list.sent.push(row)
    } else if (dueDate === today && occurrence.excuseCause !== 'edit') list.closed.push(row)
  }

  for (const [id, upload] of unlisted) list.sent.unshift({ id, title: upload.title, upload })
  list.toDo.sort((a, b) => deadlineOf(a).localeCompare(deadlineOf(b)))
  return list
}

function deadlineOf({ dueDate, dueTime }: Occurrence): string {
  return `${dueDate} ${dueTime ?? '24:00'}`
}
