import { expect, test } from 'vitest'
import {
  dayAt,
  dayRange,
  instantAt,
  mondayOf,
  resolveTimeZone,
  shiftMonth,
  weekdayOf,
  zoneName,
} from './index'

test.each([
  ['a 25-hour day ends', '2027-11-08', '00:00', 'America/New_York', '2027-11-08T05:00'],
  ['a 23-hour day ends', '2027-03-15', '00:00', 'America/New_York', '2027-03-15T04:00'],
  ['00:05 is skipped', '2027-03-14', '00:05', 'America/Havana', '2027-03-14T05:00'],
  ['00:05 comes twice', '2027-11-07', '00:05', 'America/Havana', '2027-11-07T04:05'],
  ['the offset has minutes', '2027-01-04', '00:05', 'Asia/Kathmandu', '2027-01-03T18:20'],
  ['the zone is 14 hours ahead', '2027-01-04', '00:00', 'Pacific/Kiritimati', '2027-01-03T10:00'],
])('finds the instant when %s', (_, day, time, zone, instant) => {
  expect(instantAt(day, time, zone)).toEqual(new Date(`${instant}Z`))
  expect(dayAt(new Date(`${instant}Z`), zone)).toBe(day)
})

test('counts days across a leap day and week 53', () => {
  expect(dayRange('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01'])
  expect(dayRange('2028-02-28', '2028-02-20')).toEqual([])
  expect(mondayOf('2027-01-03')).toBe('2026-12-28')
  expect(weekdayOf('2027-01-03')).toBe(7)
  expect(shiftMonth('2027-01-31', 1)).toBe('2027-02-28')
})

test.each([
  [' america/new york ', 'America/New_York'],
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['UTC', 'UTC'],
  ['EST', null],
  ['+02:00', null],
  ['Mars/Olympus', null],
])('reads the zone %j as %j', (typed, name) => {
  expect(zoneName(typed)).toBe(name)
})

test("a zone that Intl doesn't know resolves to the host's zone", () => {
  expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kyiv')
  expect(resolveTimeZone('Europe/Atlantis')).toBe(process.env.TZ)
})
