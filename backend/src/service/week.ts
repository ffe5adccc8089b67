import type { OccurrenceStatus } from '@tidyjar/api/inputs/occurrence'
import { dayRange, isPausedOn, mondayOf, shiftDay, type Day } from '@tidyjar/dates'
import { listPauses } from '../repository/pauses'
import { countByDayAndStatus, type StatusCount } from '../repository/week'
import type { ParentContext } from './access'

type CellCounts = Record<OccurrenceStatus, number>

interface Week {
  days: Day[]
  rows: { childId: string; cells: (CellCounts & { day: Day; paused: boolean })[] }[]
}

function getCellCounts(counts: StatusCount[], day: Day): CellCounts {
  const cell = { todo: 0, submitted: 0, approved: 0, rejected: 0, missed: 0, excused: 0 }
  for (const row of counts) {
    if (row.day === day) cell[row.status] = row.count
  }
  return cell
}

/** The children by the days, Monday to Sunday, of the week that contains `anyDay`. */
export async function viewWeek(
  context: ParentContext,
  anyDay: Day = context.calendar.today,
): Promise<Week> {
  const monday = mondayOf(anyDay)
  const sunday = shiftDay(monday, 6)
  const [children, pauses] = await Promise.all([
    countByDayAndStatus(context, monday, sunday),
    listPauses(context, monday),
  ])
  const days = dayRange(monday, sunday)
  const rows = children.map(({ childId, counts }) => ({
    childId,
    cells: days.map((day) => ({
      day,
      paused: isPausedOn(pauses, childId, day),
      ...getCellCounts(counts, day),
    })),
  }))
  return { days, rows }
}
