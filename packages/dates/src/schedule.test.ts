import fc from 'fast-check'
import { expect, test } from 'vitest'
import { dayRange, shiftDay } from './days'
import { isPausedOn } from './pauses'
import { getTurnChildId } from './rotation'
import { isDueOn, listDueDays, RECURRENCES, type Schedule } from './schedule'

fc.configureGlobal({ seed: 6, numRuns: 150 })

const SPAN_DAYS = 200

/** Shortly before a leap day, a century without one, a week 53, or a 31st. */
const startDays = fc
  .tuple(
    fc.constantFrom('2028-02-29', '2100-02-28', '2026-12-31', '2032-12-31', '2027-03-31'),
    fc.integer({ min: -70, max: 0 }),
  )
  .map(([day, offsetDays]) => shiftDay(day, offsetDays))

const schedules = fc
  .record({
    recurrence: fc.constantFrom(...RECURRENCES),
    startDate: startDays,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    intervalWeeks: fc.integer({ min: 1, max: 12 }),
    monthDay: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
    durationDays: fc.integer({ min: 0, max: SPAN_DAYS }),
  })
  .map((fields) => ({ ...fields, endDate: shiftDay(fields.startDate, fields.durationDays) }))

const childIdLists = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e'], { minLength: 2 })

/** A reference that walks the calendar with `Date` alone. */
function simulateDueDays(schedule: Required<Omit<Schedule, 'archived'>> & { endDate: string }) {
  const { recurrence, startDate, endDate, weekdays, intervalWeeks, monthDay } = schedule
  const dueDays: string[] = []
  let weekCount = 0
  for (let time = Date.parse(startDate); time <= Date.parse(endDate); time += 86_400_000) {
    const date = new Date(time)
    const isMonthEnd = new Date(time + 86_400_000).getUTCDate() === 1
    const isDue = {
      once: dueDays.length === 0,
      daily: true,
      weekdays: weekCount % intervalWeeks === 0 && weekdays.includes(date.getUTCDay() || 7),
      monthly: date.getUTCDate() === monthDay || (isMonthEnd && date.getUTCDate() < monthDay),
    }
    if (isDue[recurrence]) dueDays.push(date.toISOString().slice(0, 10))
    if (date.getUTCDay() === 0) weekCount += 1
  }
  return dueDays
}

test('isDueOn agrees with a day-by-day simulation', () => {
  fc.assert(
    fc.property(schedules, (schedule) => {
      const days = dayRange(shiftDay(schedule.startDate, -31), shiftDay(schedule.endDate, 31))
      expect(days.filter((day) => isDueOn(schedule, day))).toEqual(simulateDueDays(schedule))
    }),
  )
})

test('listDueDays skips no due day and stops at the end date', () => {
  fc.assert(
    fc.property(schedules, fc.integer({ min: -400, max: SPAN_DAYS }), (schedule, offsetDays) => {
      const from = shiftDay(schedule.startDate, offsetDays)
      const expected = simulateDueDays(schedule).filter((day) => day >= from)
      expect(listDueDays(schedule, from, 4)).toEqual(expected.slice(0, 4))
    }),
  )
})

test('turns cycle through childIds from the first due day', () => {
  fc.assert(
    fc.property(schedules, childIdLists, (schedule, childIds) => {
      const dueDays = simulateDueDays(schedule)
      expect(dueDays.map((day) => getTurnChildId({ ...schedule, childIds }, day))).toEqual(
        dueDays.map((_, index) => childIds[index % childIds.length]),
      )
    }),
  )
})

test("a pause moves only the paused child's turns, to the next child", () => {
  fc.assert(
    fc.property(schedules, childIdLists, (schedule, childIds) => {
      const rotation = { ...schedule, childIds }
      const pause = { childId: childIds.at(-1)!, from: schedule.startDate, to: schedule.endDate }
      const dueDays = simulateDueDays(schedule)
      const expected = dueDays
        .map((day) => getTurnChildId(rotation, day))
        .map((childId) => (childId === pause.childId ? childIds[0] : childId))
      expect(dueDays.map((day) => getTurnChildId(rotation, day, [pause]))).toEqual(expected)
    }),
  )
})

test('a repeating pause covers the same days of each period until repeatUntil', () => {
  const patterns = fc.record({
    from: startDays,
    lengthDays: fc.integer({ min: 1, max: 13 }),
    repeatWeeks: fc.integer({ min: 2, max: 4 }),
    durationDays: fc.integer({ min: 13, max: 90 }),
  })
  fc.assert(
    fc.property(patterns, ({ from, lengthDays, repeatWeeks, durationDays }) => {
      const to = shiftDay(from, lengthDays - 1)
      const pause = {
        childId: null,
        from,
        to,
        repeatWeeks,
        repeatUntil: shiftDay(from, durationDays),
      }
      const expected = dayRange(from, pause.repeatUntil).filter(
        (_, index) => index % (7 * repeatWeeks) < lengthDays,
      )
      const days = dayRange(shiftDay(from, -30), shiftDay(pause.repeatUntil, 30))
      expect(days.filter((day) => isPausedOn([pause], 'a', day))).toEqual(expected)
    }),
  )
})

test('every second week keeps its interval across week 53', () => {
  const schedule = {
    recurrence: 'weekdays',
    startDate: '2026-12-14',
    weekdays: [1],
    intervalWeeks: 2,
  } as const
  expect(listDueDays(schedule, '2026-12-14', 3)).toEqual(['2026-12-14', '2026-12-28', '2027-01-11'])
})

test('the 31st falls on the leap day, and returns to the 31st', () => {
  const schedule = { recurrence: 'monthly', startDate: '2028-01-31', weekdays: [] } as const
  expect(listDueDays(schedule, '2028-02-01', 3)).toEqual(['2028-02-29', '2028-03-31', '2028-04-30'])
})
