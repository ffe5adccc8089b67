// The streak rules, applied naively to the whole history. It shares no code with the server.

interface Row {
  dueDate: string
  status: string
}

interface Run {
  /** The missed days on either side. A payment for the second belongs to this run. */
  after: string
  through: string
  counted: string[]
}

interface Rule {
  id: string
  days: number
  bonusCents: number
  repeatable: boolean
  madeOn: string
  paidDays: string[]
}

function runsOf(rows: Row[], today: string): Run[] {
  const due = rows.filter((row) => row.status !== 'excused' && row.dueDate <= today)
  const runs: Run[] = [{ after: '0', through: '9', counted: [] }]
  let blocked = false
  for (const day of [...new Set(due.map((row) => row.dueDate))].toSorted()) {
    const statuses = due.filter((row) => row.dueDate === day).map((row) => row.status)
    if (statuses.includes('missed')) {
      runs.at(-1)!.through = day
      runs.push({ after: day, through: '9', counted: [] })
      blocked = false
    } else if (statuses.some((status) => status !== 'approved')) blocked = true
    else if (!blocked) runs.at(-1)!.counted.push(day)
  }
  return runs
}

const holds = (run: Run, day: string) => run.after < day && day <= run.through
const paidIn = (rule: Rule, run: Run) => rule.paidDays.filter((day) => holds(run, day)).toSorted()

function marksOf(rule: Rule, run: Run) {
  return run.counted
    .filter((_, index) =>
      rule.repeatable ? (index + 1) % rule.days === 0 : index + 1 === rule.days,
    )
    .filter((day) => day >= rule.madeOn)
}

export class StreakModel {
  rules: Rule[] = []
  private runs = runsOf([], '0')

  /** Takes in the history after one change. `undoneDay` is the due date of an undone decision. */
  update(rows: Row[], today: string, undoneDay?: string) {
    const before = undoneDay && this.runs.find((run) => holds(run, undoneDay))
    this.runs = runsOf(rows, today)
    for (const rule of this.rules) {
      const surplus = (run: Run) => paidIn(rule, run).length - marksOf(rule, run).length
      if (before) {
        let kept = surplus(before)
        for (const piece of this.runs.filter((run) => holds(before, run.through)).toReversed()) {
          const isLostMark = (day: string) =>
            marksOf(rule, before).includes(day) && !marksOf(rule, piece).includes(day)
          while (surplus(piece) > kept) {
            const paidDays = paidIn(rule, piece)
            const revokedDay = paidDays.findLast(isLostMark) ?? paidDays.at(-1)!
            rule.paidDays.splice(rule.paidDays.indexOf(revokedDay), 1)
          }
          kept -= Math.max(surplus(piece), 0)
        }
      }
      for (const run of this.runs) {
        while (surplus(run) < 0)
          rule.paidDays.push(marksOf(rule, run).findLast((day) => !rule.paidDays.includes(day))!)
      }
    }
    const rewards = rows.filter((row) => row.status === 'approved').length
    return {
      currentStreak: this.runs.at(-1)!.counted.length,
      bestStreak: Math.max(...this.runs.map((run) => run.counted.length)),
      rewards,
      bonusCents: this.rules.reduce((sum, rule) => sum + rule.paidDays.length * rule.bonusCents, 0),
    }
  }
}
