import { ASSIGNMENTS } from '@tidyjar/api/inputs/task'
import {
  after,
  dayAt,
  dayRange,
  getTurnChildId,
  instantAt,
  isDueOn,
  isPausedOn,
  shiftDay,
  type PausePeriod,
} from '@tidyjar/dates'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { calendarAt } from './calendar'
import {
  isDropped,
  listMissingOccurrences,
  type NewOccurrence,
  type PlannedOccurrence,
  type PlanningContext,
} from './plan'
import { reviseOccurrences } from './plan-revision'
import type { Task } from './schedule'

fc.configureGlobal({ seed: 6, numRuns: 100 })

const TODAY = '2027-01-04'
const CHILD_IDS = ['a', 'b', 'c']

const DAILY_TASK: Task = {
  id: 'task',
  familyId: 'family',
  title: 'Dishes',
  notes: '',
  checklist: [],
  icon: 'sparkles',
  rewardCents: 200,
  proofType: 'none',
  autoApprove: false,
  childIds: CHILD_IDS,
  assignment: 'rotate',
  recurrence: 'daily',
  recurrenceSince: TODAY,
  weekdays: [],
  intervalWeeks: 1,
  monthDay: 1,
  dueTime: null,
  startDate: TODAY,
  endDate: null,
  allowEarly: false,
  quietDay: null,
  archived: false,
  createdAt: new Date(0),
}

function createContext(now: Date, timeZone: string, pauses: PausePeriod[] = []): PlanningContext {
  return { now, timeZone, pauses, calendar: calendarAt(now, timeZone) }
}

test('planning at each midnight across a clock change gives each day one turn that ends with it', () => {
  // Havana and Santiago change their clocks at midnight, and Lord Howe by half an hour.
  const clockChanges = fc.constantFrom(
    ['America/New_York', '2027-03-14'],
    ['America/New_York', '2027-11-07'],
    ['America/Havana', '2027-03-14'],
    ['America/Havana', '2027-11-07'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-10-03'],
  )
  const property = fc.property(clockChanges, fc.nat(9), ([timeZone, changeDay], daysBefore) => {
    const task = { ...DAILY_TASK, startDate: shiftDay(changeDay, -daysBefore) }
    const planned: NewOccurrence[] = []
    let now = instantAt(task.startDate, '12:00', timeZone)
    for (let dayIndex = 0; dayIndex <= 10; dayIndex += 1) {
      const context = createContext(now, timeZone)
      planned.push(...listMissingOccurrences(task, planned, context))
      now = context.calendar.endsAt
    }
    const actual = planned.map(({ childId, dueDate, expiresAt }) => [
      childId,
      dueDate,
      dayAt(after(expiresAt, -1), timeZone),
      dayAt(expiresAt, timeZone),
    ])
    const expected = dayRange(task.startDate, shiftDay(task.startDate, 17)).map((day, index) => [
      CHILD_IDS[index % 3],
      day,
      day,
      shiftDay(day, 1),
    ])
    expect(actual).toEqual(expected)
  })
  fc.assert(property, { numRuns: 30 })
})

const nearDays = fc.nat(3).map((offsetDays) => shiftDay(TODAY, offsetDays))

const edits = fc.record({
  fields: fc.record({
    assignment: fc.constantFrom(...ASSIGNMENTS),
    childIds: fc.shuffledSubarray(CHILD_IDS, { minLength: 1 }),
    recurrence: fc.constantFrom('once', 'daily', 'weekdays'),
    weekdays: fc.subarray([1, 2, 4, 6], { minLength: 1 }),
    startDate: nearDays,
    allowEarly: fc.boolean(),
    archived: fc.constantFrom(false, false, false, true),
  }),
  pauses: fc.array(
    fc
      .tuple(fc.constantFrom(null, ...CHILD_IDS), nearDays)
      .map(([childId, from]) => ({ childId, from, to: shiftDay(from, 1) })),
    { maxLength: 2 },
  ),
})

/** The state after a random sequence of edits and pauses. */
const editedPlans = fc.array(edits, { minLength: 2, maxLength: 7 }).map((sequence) => {
  let rows: PlannedOccurrence[] = []
  const steps = sequence.map(({ fields, pauses }) => ({
    task: { ...DAILY_TASK, ...fields },
    context: createContext(new Date(`${TODAY}T12:00Z`), 'UTC', pauses),
  }))
  for (const { task, context } of steps) {
    const patches = new Map(
      reviseOccurrences(task, rows, context).map(({ id, patch }) => [id, patch]),
    )
    rows = rows
      .filter(({ id }) => patches.get(id) !== null)
      .map((row) => ({ ...row, ...patches.get(row.id) }))
    for (const row of listMissingOccurrences(task, rows, context)) {
      rows.push({ ...row, id: crypto.randomUUID(), postponedAt: null, submittedAt: null })
    }
  }
  return { ...steps.at(-1)!, rows, liveRows: rows.filter((row) => !isDropped(row)) }
})

test('after any edits, each due day has one occurrence, or one per child', () => {
  fc.assert(
    fc.property(editedPlans, ({ task, context, liveRows }) => {
      const expected = context.calendar.days
        .filter(({ day }) => isDueOn(task, day))
        .flatMap(({ day }) => (task.assignment === 'each' ? task.childIds.map(() => day) : [day]))
      expect(liveRows.map((row) => row.dueDate).sort()).toEqual(expected)
    }),
  )
})

test('after any edits, no child has two rows on a day, extra jobs aside', () => {
  fc.assert(
    fc.property(editedPlans, ({ rows }) => {
      const keys = rows
        .filter((row) => row.assignment !== 'claim')
        .map((row) => row.dueDate + row.childId)
      expect(keys).toEqual([...new Set(keys)])
    }),
  )
})

test('after any edits, exactly the paused days are excused', () => {
  fc.assert(
    fc.property(editedPlans, ({ context, liveRows }) => {
      expect(liveRows.filter((row) => row.status === 'excused')).toEqual(
        liveRows.filter(
          (row) => row.childId && isPausedOn(context.pauses, row.childId, row.dueDate),
        ),
      )
    }),
  )
})

test("after any edits, future turns are those that the editor's preview shows", () => {
  fc.assert(
    fc.property(editedPlans, ({ task, context, liveRows }) => {
      const turns = liveRows.filter((row) => task.assignment === 'rotate' && row.dueDate > TODAY)
      expect(turns.map((row) => row.childId)).toEqual(
        turns.map((row) => getTurnChildId(task, row.dueDate, context.pauses)),
      )
    }),
  )
})
