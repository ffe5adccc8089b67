import { DAY_MS, findDayEnd, getLocalDay, HOUR_MS, MINUTE_MS, SECOND_MS } from './model/calendar'
import { Random } from './random'

export const TIME_ZONES = [
  'America/New_York',
  'Europe/Berlin',
  'Pacific/Auckland',
  // Daylight saving skips or repeats the hour around midnight.
  'America/Havana',
  'America/Santiago',
  // A daylight saving shift of 30 minutes, and an offset of 5:45.
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  // 25 hours apart.
  'Pacific/Pago_Pago',
  'Pacific/Kiritimati',
]

// Each is shortly before daylight saving changes, a 53rd week's end or a leap day.
const START_DAYS = ['2027-03-08', '2027-09-01', '2026-12-20', '2027-10-20', '2028-02-10']

/** A command is created this long before its tick, and so before the request that the tick delivers. */
export const REQUEST_LATENCY_MS = 1

/** An instant at which every family of a cohort takes one step. */
export interface Tick {
  now: number
  /** `unswept`: the server takes requests, but has not run the sweep that is due. */
  serverState: 'up' | 'unswept' | 'down'
  runsSweep: boolean
  endsMonth?: boolean
}

function addMonths(instant: number, monthCount: number): number {
  const date = new Date(instant)
  return date.setUTCMonth(date.getUTCMonth() + monthCount)
}

/** Starts at a whole minute. One in five starts at 00:00, 00:05 or 23:59 in one of the zones. */
function drawNextBurstStart(random: Random, previousStart: number): number {
  if (random.drawBoolean(0.8)) return previousStart + random.drawInteger(60, 48 * 60) * MINUTE_MS
  const timeZone = random.pickItem(TIME_ZONES)
  const midnight = findDayEnd(getLocalDay(previousStart + HOUR_MS, timeZone), timeZone)
  return midnight + random.pickItem([-1, 0, 5]) * MINUTE_MS
}

/** Ticks one second apart, so that they share a sweep and an access token. */
function createBurst(start: number, tickCount: number, sweepIndex: number): Tick[] {
  return Array.from({ length: tickCount }, (_, index) => ({
    now: start + index * SECOND_MS + REQUEST_LATENCY_MS,
    serverState: index < sweepIndex ? 'unswept' : 'up',
    runsSweep: index === sweepIndex,
  }))
}

/** The timeline for a larger `monthCount` starts with the one for a smaller count. */
export function createTimeline(cohortIndex: number, monthCount: number): Tick[] {
  const random = new Random(`timeline ${cohortIndex}`)
  const startDay = START_DAYS[cohortIndex % START_DAYS.length]!
  const start = Date.parse(startDay) + random.drawInteger(0, 72) * HOUR_MS
  const ticks = createBurst(start, 4, 0)
  let now = start
  let outageEnd = start
  let completedMonthCount = 0
  while (completedMonthCount < monthCount) {
    now = drawNextBurstStart(random, now)
    if (now < outageEnd) {
      ticks.push({ now: now + REQUEST_LATENCY_MS, serverState: 'down', runsSweep: false })
      continue
    }
    const followsOutage = ticks.at(-1)!.serverState === 'down'
    const isSweepLate = random.drawBoolean(followsOutage ? 0.7 : 0.15)
    ticks.push(...createBurst(now, random.drawInteger(2, 5), isSweepLate ? 1 : 0))
    if (now >= addMonths(start, completedMonthCount + 1)) {
      ticks.at(-1)!.endsMonth = true
      completedMonthCount++
    }
    if (random.drawBoolean(0.02)) outageEnd = now + random.pickItem([1, 2, 3, 5, 10, 16]) * DAY_MS
  }
  return ticks
}
