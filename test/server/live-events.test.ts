import { EventSourceParserStream } from 'eventsource-parser/stream'
import { expect, onTestFinished, test } from 'vitest'
import { makeTask, submitNext } from '../support/chores'
import { Client } from '../support/client'
import { addCoParent, makeFamily, PASSWORD } from '../support/family'
import { startTestServer } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

/** Gives a function that waits for the next event, and gives null once the stream has ended. */
async function listen(member: Client) {
  const leave = new AbortController()
  onTestFinished(() => leave.abort())
  const response = await fetch(`${member.url}/api/events`, {
    headers: { authorization: `Bearer ${member.signIn.accessToken}` },
    signal: leave.signal,
  })
  const reader = response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader()
  async function next() {
    // Sooner than the heartbeat, whose own check would hide a missed sign-out.
    const timer = setTimeout(() => leave.abort(), 15_000)
    const { value } = await reader.read().finally(() => clearTimeout(timer))
    return value ? { [value.event!]: JSON.parse(value.data) } : null
  }
  expect(await next()).toHaveProperty('ready')
  return next
}

const changeOf = (...children: Client[]) => ({ change: { childIds: children.map(({ id }) => id) } })

test("parents hear of their family's changes, and a child only of its own", async () => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const [maya, theo] = [children[0]!, children[1]!]
  const others = await makeFamily(server)
  const [toParent, toMaya, toOthers] = [
    await listen(parent),
    await listen(maya),
    await listen(others.parent),
  ]

  await makeTask(parent, [theo])
  expect(await toParent()).toEqual(changeOf(theo))
  await submitNext(theo)
  expect(await toParent()).toEqual(changeOf(theo))
  await makeTask(parent, [maya, theo])
  expect(await toMaya()).toEqual(changeOf(maya))

  // Had they heard of anything else, it would come before the end.
  await maya.post('/auth/logout')
  await others.parent.post('/auth/logout')
  expect([await toMaya(), await toOthers()]).toEqual([null, null])
})

test("signing out ends that sign-in's stream and no other", async () => {
  const { parent, child } = await makeFamily(server)
  const login = { email: parent.email, password: PASSWORD }
  const laptop = new Client(server.url, await new Client(server.url).post('/auth/login', login))
  const [toPhone, toLaptop, toChild] = [
    await listen(parent),
    await listen(laptop),
    await listen(child),
  ]

  await laptop.post('/auth/logout')
  expect(await toLaptop()).toBeNull()
  await parent.delete(`/children/${child.id}/devices/${child.deviceId}`)
  expect(await toChild()).toBeNull()
  expect(await toPhone()).toEqual(changeOf(child))
})

test('a parent who is removed from the family hears no more', async () => {
  const { parent } = await makeFamily(server)
  const coParent = await addCoParent(server, parent)
  const next = await listen(coParent)
  await parent.delete(`/family/parents/${coParent.id}`)
  expect(await next()).toBeNull()
})

test('after a lost database connection, streams are told to refetch and go on', async () => {
  const { parent, child } = await makeFamily(server)
  const next = await listen(parent)
  const ended = await server.sql(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen family_changes'",
  )
  expect(ended).toHaveLength(1)
  expect(await next()).toEqual(changeOf())
  await makeTask(parent, [child])
  expect(await next()).toEqual(changeOf(child))
})

test('streams end when the server begins to stop', async () => {
  const stopping = await startTestServer()
  onTestFinished(stopping.stop)
  const next = await listen((await makeFamily(stopping)).parent)
  await stopping.runtime.changes.close()
  expect(await next()).toBeNull()
})
