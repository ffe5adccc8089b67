import { expect, test } from 'vitest'
import { makeTask, occurrencesOf } from '../support/chores'
import { Client, refusal, type Reply } from '../support/client'
import { addCoParent, makeFamily, makeParent, PASSWORD } from '../support/family'
import { countLockWaiters, withRowLocks } from '../support/locks'
import { useServer } from '../support/use-server'

const server = useServer()

/** Locks the rows of `table` until all `requests` are authenticated and waiting, in this order. */
async function sendBehindLock(table: string, requests: (() => Promise<Reply>)[]) {
  const replies: Promise<Reply>[] = []
  await withRowLocks(server, table, async () => {
    for (const sendRequest of requests) {
      replies.push(sendRequest())
      await expect.poll(() => countLockWaiters(server), { timeout: 15_000 }).toBe(replies.length)
    }
  })
  return Promise.all(replies)
}

test('an invite that waits behind the removal of its sender is refused', async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const coParent = await addCoParent(server, parent)
  const replies = await sendBehindLock('families', [
    () => parent.send('DELETE', `/family/parents/${coParent.id}`),
    () => coParent.send('POST', '/family/invites', { email: coParent.email }),
  ])
  expect(replies).toMatchObject([{ status: 204 }, refusal(404, 'NO_FAMILY')])
})

test('a submission that waits behind "stop collecting" is refused', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const [occurrence] = await occurrencesOf(child)
  const replies = await sendBehindLock('families', [
    () => parent.send('PATCH', `/children/${child.id}`, { active: false }),
    () => child.send('POST', `/occurrences/${occurrence.id}/submit`),
  ])
  expect(replies).toMatchObject([{ status: 200 }, refusal(401, 'UNAUTHENTICATED')])
})

test('a password change that waits behind the one that ends its session is refused', async () => {
  const parent = await makeParent(server)
  const signIn = await parent.post('/auth/login', { email: parent.email, password: PASSWORD })
  const otherDevice = new Client(server.url, signIn)
  const body = { password: PASSWORD, newPassword: 'battery staple' }
  const replies = await sendBehindLock('parents', [
    () => parent.send('PUT', '/me/password', body),
    () => otherDevice.send('PUT', '/me/password', body),
  ])
  expect(replies).toMatchObject([{ status: 204 }, refusal(401, 'UNAUTHENTICATED')])
})
