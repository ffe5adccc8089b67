import { makeTask } from './chores'
import type { Client } from './client'
import { makeFamily } from './family'
import { makePhoto, proofForm, submitWithPhoto } from './media'
import { addGoal, giveMoney } from './money'
import { sampleOf, type Operation } from './openapi'
import type { TestServer } from './test-server'

export { OPERATIONS } from './openapi'

export type FullFamily = Awaited<ReturnType<typeof makeFullFamily>>

/** A family with one of each thing that a route's path can name. */
export async function makeFullFamily(server: TestServer) {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const task = await makeTask(parent, [child], { proofType: 'photo' })
  const occurrence = await submitWithPhoto(child)
  await giveMoney(parent, child, 500)
  /** By the path segment before `{id}`. */
  const ids: Record<string, string> = {
    children: child.id,
    devices: child.deviceId,
    parents: parent.id,
    tasks: task.id,
    occurrences: occurrence.id,
    proofs: occurrence.proofId,
    pauses: (await parent.post('/family/pauses', { from: '2027-03-01', to: '2027-03-02' })).id,
    goals: (await addGoal(child)).id,
    'payout-requests': (await child.post('/payout-requests', { amountCents: 100 })).id,
    invites: (await parent.post('/family/invites', { email: 'alex@tidyjar.test' })).id,
    'streak-rules': (
      await parent.post('/streak-rules', { days: 3, bonusCents: 100, repeatable: true })
    ).id,
  }
  return { parent, child, sibling: children[1]!, ids }
}

/** A valid request for the route that names this family's things. */
export function requestFor({ ids }: FullFamily, operation: Operation) {
  const known: Record<string, any> = {
    childId: ids.children,
    deviceId: ids.devices,
    childIds: [ids.children],
    occurrenceId: ids.occurrences,
    items: [{ id: ids.occurrences, submittedAt: '2027-01-04T15:00:00.000Z' }],
    weekday: 1,
    email: 'someone@tidyjar.test',
  }
  const path = operation.path.replace(/([\w-]+)\/\{\w+\}/g, (_, collection) => {
    if (!ids[collection]) throw new Error(`Add one of the ${collection} to makeFullFamily`)
    return `${collection}/${ids[collection]}`
  })
  const query = Object.fromEntries(
    operation.query
      .filter(({ name, required }) => required || name in known)
      .map(({ name, schema }) => [name, known[name] ?? sampleOf(schema, known)]),
  )
  return { path, query, body: sampleOf(operation.body, known) }
}

export async function aimAt(family: FullFamily, operation: Operation, caller: Client) {
  const { path, query, body } = requestFor(family, operation)
  const content =
    operation.name === 'POST /proofs' ? proofForm(family.ids.occurrences!, await makePhoto()) : body
  return caller.send(operation.method, `${path}?${new URLSearchParams(query)}`, content, {
    'idempotency-key': crypto.randomUUID(),
  })
}
