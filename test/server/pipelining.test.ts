import { updateFamily } from '@tidyjar/backend/repository/families'
import { createContext } from '@tidyjar/backend/service/context'
import { createLogger } from '@tidyjar/backend/logger'
import { changeEachFamily } from '@tidyjar/backend/service/sweep-batches'
import { awaitAll, changeFamily } from '@tidyjar/backend/service/transaction'
import { expect, test } from 'vitest'
import { makeFamily } from '../support/family'
import { countLockWaiters, withRowLocks } from '../support/locks'
import { useServer } from '../support/use-server'

const server = useServer({ logger: createLogger('silent') })

async function createFamilyId() {
  return (await makeFamily(server, { names: [] })).family.id
}

async function getRetentionDays(familyId: string) {
  const [row] = await server.sql('select media_retention_days from families where id = $1', [
    familyId,
  ])
  return row.media_retention_days
}

test('a failing statement does not affect the others of its batch', async () => {
  const { pool } = server.runtime.database
  const statement = { name: 'divide', text: 'select 6 / $1::int as quotient' }
  const results = await Promise.allSettled(
    [2, 0, 3].map((divisor) => pool.query(statement, [divisor])),
  )
  expect(results).toMatchObject([
    { value: { rows: [{ quotient: 3 }] } },
    { reason: { message: 'division by zero' } },
    { value: { rows: [{ quotient: 2 }] } },
  ])
})

test("concurrent requests each get their own family's data", async () => {
  const homes = [await makeFamily(server), await makeFamily(server)]
  const callers = Array.from({ length: 30 }, (_, index) => homes[index % 2]!)
  const replies = await Promise.all(callers.map(({ parent }) => parent.get('/family')))
  expect(replies).toMatchObject(
    callers.map(({ family, child }) => ({ id: family.id, children: [{ id: child.id }] })),
  )
})

test('a concurrent step that outlives a failed one is rolled back with it', async () => {
  const familyId = await createFamilyId()
  let lateStep: Promise<void> | undefined
  const transaction = changeFamily({ ...createContext(server.runtime), familyId }, (change) => {
    lateStep = updateFamily(change, { mediaRetentionDays: 7 }).then(() =>
      updateFamily(change, { mediaRetentionDays: 90 }),
    )
    return awaitAll([lateStep, Promise.reject(new Error('step failed'))])
  })
  await expect(transaction).rejects.toThrow('step failed')
  await lateStep
  expect(await getRetentionDays(familyId)).toBe(30)
})

test('the sweep rolls back a failing family and commits the rest of its batch', async () => {
  const [failingId, healthyId] = [await createFamilyId(), await createFamilyId()]
  await changeEachFamily(createContext(server.runtime), [failingId, healthyId], async (change) => {
    await updateFamily(change, { mediaRetentionDays: 7 })
    if (change.familyId === failingId) throw new Error('family failed')
  })
  expect(await getRetentionDays(failingId)).toBe(30)
  expect(await getRetentionDays(healthyId)).toBe(7)
})

test('the worker skips a sweep while the previous one is still running', async () => {
  const addSweepJob = () => server.sql(`select id from graphile_worker.add_job('sweep')`)
  const pollOptions = { timeout: 15_000 }
  await createFamilyId()
  await server.sql('update families set next_day_at = created_at')
  await withRowLocks(server, 'families', async () => {
    // Repeated, because the minute's own sweep may be finishing and cause the first to be skipped.
    const startBlockedSweep = () => addSweepJob().then(() => countLockWaiters(server))
    await expect.poll(startBlockedSweep, pollOptions).toBeGreaterThan(0)
    const [{ id }] = await addSweepJob()
    const findJob = () => server.sql('select from graphile_worker.jobs where id = $1', [id])
    await expect.poll(findJob, pollOptions).toEqual([])
  })
})
