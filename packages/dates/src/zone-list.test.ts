import { expect, test } from 'vitest'
import { zonesNear } from './zone-list'

test("the device's zone is first, then its country's, then those with near clocks", () => {
  const wanted = ['America/Chicago', 'America/Los_Angeles', 'America/Winnipeg', 'Europe/Paris']
  const names = zonesNear('America/Chicago').map(({ name }) => name)
  expect(names[0]).toBe('America/Chicago')
  expect(names.filter((name) => wanted.includes(name))).toEqual(wanted)
})

test('an alias stands for its region', () => {
  expect(zonesNear('Asia/Calcutta')[0]).toEqual({
    name: 'Asia/Calcutta',
    label: 'India Time · Mumbai, India',
  })
})
