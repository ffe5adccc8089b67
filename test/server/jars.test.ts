import { expect, test } from 'vitest'
import { ledgerOf, makeTask, submitNext } from '../support/chores'
import { refusal } from '../support/client'
import { makeFamily, standingOf } from '../support/family'
import { fillJars, getJars, giveMoney, sendPayout, setAllowance, setJars } from '../support/money'
import { familyWithStory } from '../support/streaks'
import { useServer } from '../support/use-server'

const server = useServer()

async function makeFamilyWithJars() {
  const { parent, child } = await makeFamily(server)
  await fillJars(parent, child, { spend: 400, save: 500, give: 100 })
  const sendTransfer = (from: string, to: string, amountCents: number) =>
    parent.send('POST', `/children/${child.id}/jar-transfers`, { from, to, amountCents })
  return { parent, child, sendTransfer }
}

test('an existing balance starts in Spend', async () => {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, 700)
  expect(await getJars(child)).toBeNull()
  expect((await setJars(parent, child)).jars).toEqual({
    spendCents: 700,
    saveCents: 0,
    giveCents: 0,
  })
})

test('a reward is split with Save and Give rounded down', async () => {
  const { parent, child } = await makeFamily(server)
  await setJars(parent, child, 33, 33)
  await makeTask(parent, [child], { rewardCents: 299 })
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  expect(await getJars(child)).toEqual([103, 98, 98])
})

test('an allowance is split', async () => {
  const { parent, child } = await makeFamily(server)
  await setJars(parent, child)
  await setAllowance(parent, child)
  await server.goTo('2027-01-11')
  expect(await getJars(child)).toEqual([200, 250, 50])
})

test('undo reverses the original splits of a reward and its bonus, and approving repeats them', async () => {
  const { parent, child, decide } = await familyWithStory(server, 'S', { days: 1 })
  await setJars(parent, child, 50, 10)
  await decide('approve', 1)
  for (const savePercent of [5, 80]) {
    await setJars(parent, child, savePercent, 20)
    await decide('undo', 1)
    expect(await getJars(child)).toEqual([0, 0, 0])
    await decide('approve', 1)
    expect(await getJars(child)).toEqual([120, 150, 30])
  }
})

test('a reward and a bonus from before the jars return to Spend when approved again', async () => {
  const { parent, child, decide } = await familyWithStory(server, 'A', { days: 1 })
  await decide('undo', 1)
  await setJars(parent, child)
  await decide('approve', 1)
  expect(await getJars(child)).toEqual([300, 0, 0])
})

test('a bonus for a later day does not repeat the split of a revoked one', async () => {
  const { parent, child, decide, live } = await familyWithStory(server, '.', { days: 1 })
  for (const action of ['mark-done', 'undo', 'excuse']) await decide(action, 1)
  await setJars(parent, child, 100, 0)
  await live('A')
  expect(await getJars(child)).toEqual([0, 300, 0])
})

test('Spend covers an undo that the Save jar no longer can', async () => {
  const { parent, child, decide } = await familyWithStory(server, 'S', null)
  await setJars(parent, child)
  await decide('approve', 1)
  await sendPayout(parent, child, 70, { jar: 'save' })
  await decide('undo', 1)
  expect(await getJars(child)).toEqual([-70, 0, 0])
})

test.each([
  ['defaults to Spend', 100, undefined, [300, 500, 100]],
  ['takes its shortfall from Spend', 600, 'give', [-100, 500, 0]],
  ['of the whole balance empties every jar', 1000, undefined, [0, 0, 0]],
])('a payout %s', async (_, amountCents, jar, expected) => {
  const { parent, child } = await makeFamilyWithJars()
  await sendPayout(parent, child, amountCents, { jar })
  expect(await getJars(child)).toEqual(expected)
})

test('a negative adjustment takes its shortfall from Spend', async () => {
  const { parent, child } = await makeFamilyWithJars()
  await parent.post('/adjustments', {
    childId: child.id,
    amountCents: -550,
    note: 'Window',
    jar: 'save',
  })
  expect(await getJars(child)).toEqual([350, 0, 100])
})

test('a transfer changes two jars and is a ledger entry of 0', async () => {
  const { child, sendTransfer } = await makeFamilyWithJars()
  await sendTransfer('save', 'give', 500)
  expect(await getJars(child)).toEqual([400, 0, 600])
  expect((await ledgerOf(child))[0]).toMatchObject({
    type: 'transfer',
    amountCents: 0,
    saveCents: -500,
    giveCents: 500,
  })
})

test('an invalid transfer changes nothing', async () => {
  const { child, sendTransfer } = await makeFamilyWithJars()
  expect(await sendTransfer('spend', 'save', 401)).toMatchObject({
    status: 409,
    body: { fields: { amountCents: 'The Spend jar holds only $4.00.' } },
  })
  expect(await sendTransfer('save', 'save', 1)).toMatchObject(refusal(422, 'SAME_JAR'))
  expect(await getJars(child)).toEqual([400, 500, 100])
})

test('invalid percentages change nothing', async () => {
  const { parent, child } = await makeFamily(server)
  for (const [savePercent, givePercent] of [
    [60, 41],
    [101, 0],
    [-1, 0],
    [10.5, 0],
  ]) {
    const reply = await parent.send('PUT', `/children/${child.id}/jars`, {
      savePercent,
      givePercent,
    })
    expect(reply).toMatchObject(refusal(422, 'INVALID_INPUT'))
  }
  expect(await getJars(child)).toBeNull()
})

test('disabling the jars keeps the balance, which restarts in Spend', async () => {
  const { parent, child, sendTransfer } = await makeFamilyWithJars()
  await parent.delete(`/children/${child.id}/jars`)
  expect(await standingOf(child)).toMatchObject({ balanceCents: 1000, jars: null })
  expect(await sendTransfer('spend', 'save', 1)).toMatchObject(refusal(409, 'JARS_DISABLED'))
  await setJars(parent, child)
  expect(await getJars(child)).toEqual([1000, 0, 0])
})
