import type { WeekCell } from '@/entities/week'
import type { IconName } from '@/shared/ui/icon'
import type { Tone } from '@/shared/ui/tone'

/** A cell shows the first of these that it contains, so that what needs a parent comes first. */
const STATUS_PRIORITY = ['submitted', 'missed', 'rejected', 'todo', 'approved'] as const

export const LEGEND_STATES = [...STATUS_PRIORITY, 'paused', 'excused'] as const

type CellState = (typeof LEGEND_STATES)[number] | 'empty'

export const CELL_STYLES: Record<CellState, { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'time', tone: 'primary' },
  missed: { icon: 'close-circle', tone: 'warning' },
  rejected: { icon: 'refresh-circle', tone: 'danger' },
  todo: { icon: 'ellipse-outline', tone: 'soft' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  paused: { icon: 'pause', tone: 'soft' },
  excused: { icon: 'remove-circle', tone: 'soft' },
  empty: { icon: 'remove', tone: 'soft' },
}

export function getCellState(cell: WeekCell): CellState {
  const status = STATUS_PRIORITY.find((candidate) => cell[candidate] > 0)
  if (status) return status
  if (cell.paused) return 'paused'
  return cell.excused > 0 ? 'excused' : 'empty'
}

/** As on the Dashboard, a submitted task counts as done, and an excused one is not due. */
export function getProgress(cells: WeekCell[]): { doneCount: number; dueCount: number } {
  const doneCount = cells.reduce((sum, cell) => sum + cell.approved + cell.submitted, 0)
  const unfinishedCount = cells.reduce(
    (sum, cell) => sum + cell.todo + cell.rejected + cell.missed,
    0,
  )
  return { doneCount, dueCount: doneCount + unfinishedCount }
}
