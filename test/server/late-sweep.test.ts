import { instantAt } from '@tidyjar/dates'
import { beforeEach, expect, test } from 'vitest'
import { TUESDAY } from '../support/chores'
import { makeFamily } from '../support/family'
import { getJars, setAllowance, setJars } from '../support/money'
import { familyWithStory } from '../support/streaks'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const START = instantAt(MONDAY, '10:00', ZONE)

// Unlike `server.goTo`, assigning to `now` runs no sweep.
let now = START
const server = useServer({ clock: { now: () => now } })
beforeEach(() => {
  now = START
})

/** Tuesday was marked done ahead and has begun, so the next sweep owes a bonus of 1.00. */
async function createFamilyOwedBonus() {
  const family = await familyWithStory(server, 'A', { days: 2 })
  await family.decide('mark-done', 2)
  now = instantAt(TUESDAY, '00:00', ZONE)
  return family
}

test.each([
  ['PATCH', { bonusCents: 5 }],
  ['PATCH', { days: 7 }],
  ['DELETE', undefined],
])('%s %j on a streak rule first pays the bonus that is owed', async (method, patch) => {
  const { parent, rule, bonuses } = await createFamilyOwedBonus()
  await parent.send(method, `/streak-rules/${rule.id}`, patch)
  expect(await bonuses()).toEqual([100])
})

test('new jar percentages do not apply to a bonus that is already owed', async () => {
  const { parent, child } = await createFamilyOwedBonus()
  await setJars(parent, child)
  expect(await getJars(child)).toEqual([500, 0, 0])
})

test('stopping collecting first pays an allowance that is already owed', async () => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child, { weekday: 2 })
  now = instantAt(TUESDAY, '00:05', ZONE)
  expect(await parent.patch(`/children/${child.id}`, { active: false })).toMatchObject({
    balanceCents: 500,
  })
})
