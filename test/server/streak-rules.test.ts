import { expect, test } from 'vitest'
import { refusal } from '../support/client'
import { makeFamily } from '../support/family'
import { familyWithStory, RULE } from '../support/streaks'
import { useServer } from '../support/use-server'

const server = useServer()

test('a new rule pays for a mark today, and for none before', async () => {
  const { parent, live, bonuses } = await familyWithStory(server, 'AAAAAA', null)
  await parent.post('/streak-rules', RULE)
  await parent.post('/streak-rules', { ...RULE, days: 4, bonusCents: 400 })
  expect(await bonuses()).toEqual([100])
  await live('AA')
  expect(await bonuses()).toEqual([100, 400])
})

test('changing the days pays for no past day and no day twice, and costs no later bonus', async () => {
  const { parent, rule, live, bonuses } = await familyWithStory(server, 'AAA')
  for (const days of [1, 2, 3, 5]) await parent.patch(`/streak-rules/${rule.id}`, { days })
  expect(await bonuses()).toEqual([100])
  await live('AA')
  expect(await bonuses()).toEqual([100, 100])
})

test('making a rule repeat, or raising its amount, pays for no past day', async () => {
  const { parent, rule, live, bonuses } = await familyWithStory(server, 'AAAAAAA', {
    repeatable: false,
  })
  const edited = await parent.patch(`/streak-rules/${rule.id}`, {
    repeatable: true,
    bonusCents: 150,
  })
  expect(await parent.get('/streak-rules')).toEqual({ items: [edited], nextCursor: null })
  expect(await bonuses()).toEqual([100])
  await live('AA')
  expect(await bonuses()).toEqual([100, 150])
})

test('removing a rule and adding it again pays no day twice', async () => {
  const { parent, rule, decide, live, bonuses } = await familyWithStory(server, 'AAA')
  await parent.delete(`/streak-rules/${rule.id}`)
  const second = await parent.post('/streak-rules', RULE)
  await parent.delete(`/streak-rules/${second.id}`)
  await decide('undo', 3)
  await parent.post('/streak-rules', RULE)
  await decide('approve', 3)
  expect(await bonuses()).toEqual([100])
  await live('AAA')
  expect(await bonuses()).toEqual([100, 100])
})

test("a removed rule's payment does not stand in for that of a rule beside it", async () => {
  const { parent, rule, decide, bonuses } = await familyWithStory(server, 'AAA')
  await parent.post('/streak-rules', { ...RULE, bonusCents: 500 })
  await parent.delete(`/streak-rules/${rule.id}`)
  await decide('undo', 3)
  await decide('approve', 3)
  expect(await bonuses()).toEqual([100, 500, -500, 500])
})

test("bad input, and another family's rule, are refused and change nothing", async () => {
  const { parent, rule } = await familyWithStory(server, '.')
  const path = `/streak-rules/${rule.id}`
  const faults = [
    { days: 0 },
    { days: 366 },
    { days: 1.5 },
    { bonusCents: 0 },
    { bonusCents: 50_001 },
    { repeatable: 'yes' },
  ]
  for (const fault of faults) {
    const refused = {
      status: 422,
      body: { fields: { [Object.keys(fault)[0]!]: expect.any(String) } },
    }
    expect(await parent.send('POST', '/streak-rules', { ...RULE, ...fault })).toMatchObject(refused)
    expect(await parent.send('PATCH', path, fault)).toMatchObject(refused)
  }
  const stranger = (await makeFamily(server)).parent
  expect(await stranger.send('PATCH', path, { days: 2 })).toMatchObject(refusal(404, 'NOT_FOUND'))
  expect(await stranger.send('DELETE', path)).toMatchObject(refusal(404, 'NOT_FOUND'))
  expect((await parent.get('/streak-rules')).items).toEqual([rule])

  for (let count = 1; count < 20; count++) await parent.post('/streak-rules', RULE)
  expect(await parent.send('POST', '/streak-rules', RULE)).toMatchObject(
    refusal(409, 'TOO_MANY_RULES'),
  )
})
