import type { Child, Family, Status } from './state'

/** The days between two missed days. */
export interface Run {
  /** The missed day that precedes the run, or '' for the first run. */
  startsAfter: string
  /** The missed day that ends the run. */
  endsOn?: string
  /** The done days before the run's first open day. */
  countedDays: string[]
  openDay?: string
}

export function includesDay({ startsAfter, endsOn }: Run, day: string): boolean {
  return day > startsAfter && (!endsOn || day <= endsOn)
}

/** Recounts the child's whole history. The last run is the current one. */
export function listRuns(family: Family, child: Child): Run[] {
  const statusesByDay = new Map<string, Status[]>()
  for (const { child: assignee, task, dueDate, state } of family.occurrences) {
    if (assignee !== child || task.assignment === 'claim') continue
    if (state.status === 'excused' || dueDate > family.today) continue
    statusesByDay.set(dueDate, [...(statusesByDay.get(dueDate) ?? []), state.status])
  }

  const runs: Run[] = [{ startsAfter: '', countedDays: [] }]
  for (const day of [...statusesByDay.keys()].sort()) {
    const statuses = statusesByDay.get(day)!
    const run = runs.at(-1)!
    if (statuses.includes('missed')) {
      run.endsOn = day
      runs.push({ startsAfter: day, countedDays: [] })
    } else if (statuses.some((status) => status !== 'approved')) run.openDay ??= day
    else if (!run.openDay) run.countedDays.push(day)
  }
  return runs
}

export function computeStreaks(family: Family, child: Child) {
  const lengths = listRuns(family, child).map((run) => run.countedDays.length)
  return { currentStreak: lengths.at(-1)!, bestStreak: Math.max(...lengths) }
}
