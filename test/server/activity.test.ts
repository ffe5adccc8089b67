import { expect, test } from 'vitest'
import { refusal } from '../support/client'
import { makeChild, makeFamily } from '../support/family'
import { familyWithStory } from '../support/streaks'
import { useServer } from '../support/use-server'

const server = useServer()

test('activity names who did what, newest first', async () => {
  const { parent } = await familyWithStory(server, 'A', { days: 1 })
  expect((await parent.get('/activity')).items.slice(0, 4)).toMatchObject([
    {
      kind: 'bonusPaid',
      actorName: null,
      childName: 'Maya',
      subject: '1-day streak',
      amountCents: 100,
    },
    {
      kind: 'approved',
      actorName: 'Sam',
      childName: 'Maya',
      subject: 'Make your bed',
      amountCents: 200,
    },
    { kind: 'submitted', actorName: 'Maya', amountCents: null },
    { kind: 'streakRuleAdded', actorName: 'Sam', childName: null },
  ])
})

test("activity is paged, and filtered by one of the family's own children", async () => {
  const { parent, child, decide } = await familyWithStory(server, '.')
  for (let round = 0; round < 26; round++) {
    await decide('excuse', 1)
    await decide('undo', 1)
  }
  await makeChild(parent, 'Theo')
  const path = `/activity?childId=${child.id}`
  const first = await parent.get(path)
  const second = await parent.get(`${path}&cursor=${first.nextCursor}`)
  const items = [...first.items, ...second.items]
  expect([first.items.length, second.nextCursor]).toEqual([50, null])
  expect(items.filter((item) => item.kind === 'undone')).toHaveLength(26)
  expect(new Set(items.map((item) => item.childName))).toEqual(new Set(['Maya']))

  const stranger = (await makeFamily(server)).parent
  expect(await stranger.send('GET', path)).toMatchObject(refusal(404, 'NOT_FOUND'))
})
