import { expect, test } from 'vitest'
import { makeTask, submitNext } from '../support/chores'
import type { Client } from '../support/client'
import { addCoParent, makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function familyWithTasks(count: number) {
  const family = await makeFamily(server)
  for (let made = 0; made < count; made++) await makeTask(family.parent, [family.child])
  return family
}

async function remindersBy(time: string) {
  await server.goTo(MONDAY, time)
  // The worker may have taken a mail just before the clock's own delivery looked.
  const due = () =>
    server.sql('select from queued_mail where send_at <= $1', [server.runtime.clock.now()])
  await expect.poll(due, { timeout: 10_000 }).toEqual([])
  return server.outbox.items.filter(({ text }) => text.includes('https://tidyjar.test/review'))
}

test('a burst of submissions makes one e-mail, which names no child or task', async () => {
  const { parent, child } = await familyWithTasks(2)
  await submitNext(child)
  await server.goTo(MONDAY, '10:04')
  await submitNext(child)
  expect(await remindersBy('10:08')).toEqual([])

  const [mail] = await remindersBy('10:10')
  expect(mail).toMatchObject({ to: parent.email, subject: '2 tasks are waiting for your review' })
  expect(mail!.text).toContain('https://tidyjar.test/settings')
  expect(mail!.text).not.toMatch(/Maya|Make your bed/)
  expect(await remindersBy('23:00')).toEqual([mail])
})

test('a burst that goes on is mailed after half an hour', async () => {
  const { child } = await familyWithTasks(8)
  for (const minute of ['01', '05', '09', '13', '17', '21', '25', '29']) {
    expect(await remindersBy(`10:${minute}`)).toEqual([])
    await submitNext(child)
  }
  expect(await remindersBy('10:32')).toHaveLength(1)
})

test('what is reviewed meanwhile makes no e-mail, even while an older one waits', async () => {
  const { parent, child } = await familyWithTasks(2)
  await submitNext(child)
  expect(await remindersBy('10:10')).toHaveLength(1)
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  expect(await remindersBy('11:00')).toHaveLength(1)
})

async function requestPayout({ parent, child }: { parent: Client; child: Client }) {
  await parent.post('/adjustments', { childId: child.id, amountCents: 500, note: 'Gift' })
  return child.post('/payout-requests', { amountCents: 300, note: 'Comic' })
}

test('a payout request makes an e-mail, which names no child, amount or note', async () => {
  await requestPayout(await makeFamily(server))
  const [mail] = await remindersBy('10:10')
  expect(mail!.subject).toBe('1 request for money is waiting for your answer')
  expect(mail!.text).not.toMatch(/Maya|3\.00|Comic|task/)
})

test('a payout request and a submission in one burst share an e-mail', async () => {
  const family = await familyWithTasks(1)
  await submitNext(family.child)
  await requestPayout(family)
  expect(await remindersBy('10:10')).toMatchObject([
    { text: expect.stringMatching(/1 task .*\n1 request /) },
  ])
})

test('a payout request that is canceled meanwhile makes no e-mail', async () => {
  const family = await makeFamily(server)
  const request = await requestPayout(family)
  await family.child.post(`/payout-requests/${request.id}/cancel`)
  expect(await remindersBy('10:10')).toEqual([])
})

test('each parent has their own settings', async () => {
  const { parent, child } = await familyWithTasks(1)
  const coParent = await addCoParent(server, parent)
  const defaults = { emailEnabled: true, pushEnabled: true, pushToken: null }
  await parent.patch('/me/notifications', { pushToken: 'token' })
  await parent.patch('/me/notifications', { emailEnabled: false })
  expect(await parent.patch('/me/notifications', {})).toEqual({
    ...defaults,
    emailEnabled: false,
    pushToken: 'token',
  })
  expect(await coParent.get('/me/notifications')).toEqual(defaults)

  await submitNext(child)
  expect(await remindersBy('10:10')).toMatchObject([{ to: coParent.email }])
})
