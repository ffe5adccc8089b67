import { request } from 'node:http'
import { basename } from 'node:path'
import { after, DAY_MS } from '@tidyjar/dates'
import { describe, expect, test } from 'vitest'
import { makeTask, occurrencesOf } from '../support/chores'
import type { Client } from '../support/client'
import { startCluster, type Cluster } from '../support/cluster'
import { makeFamily, standingOf } from '../support/family'
import { makePhoto, storedFiles, uploadProof } from '../support/media'
import { useProductionBuild } from '../support/production-build'
import { connectToDatabase, countBlockedQueries, seedDatabase } from '../support/seed-database'
import type { TestServer } from '../support/test-server'

/** For a long run: FAULT_ROUNDS=15 npx vitest run faults */
const ROUND_COUNT = Number(process.env.FAULT_ROUNDS ?? 1)
const FAMILY_COUNT = 4
const TASKS_PER_ROUND = 3
const REWARD_CENTS = 200
const ALLOWANCE_CENTS = 500
const POLL_OPTIONS = { timeout: 30_000 }

/** Production servers use the real clock, so the families live where midnight is hours away. */
const timeZone = Math.abs(new Date().getUTCHours() - 11) < 9 ? 'Europe/London' : 'Asia/Tokyo'

const build = useProductionBuild()
const photo = await makePhoto({ width: 160, height: 120 })

async function seedSystem<Seeded>(seedFamily: (server: TestServer) => Promise<Seeded>) {
  const seeded = await seedDatabase(async (server) => {
    const families = []
    while (families.length < FAMILY_COUNT) families.push(await seedFamily(server))
    return { families }
  })
  /** Runs the sweep now instead of at the next minute. */
  const triggerSweep = () => seeded.database.query(`select graphile_worker.add_job('sweep')`)
  const startServers = () => startCluster(() => build.startServer(seeded.env))
  return { ...seeded, triggerSweep, startServers }
}

async function seedFamilyWithTasks(server: TestServer) {
  const { parent, child } = await makeFamily(server, { timeZone })
  for (let index = 0; index < ROUND_COUNT * TASKS_PER_ROUND; index++)
    await makeTask(parent, [child], { proofType: 'photo', rewardCents: REWARD_CENTS })
  return { parent, child, occurrenceIds: (await occurrencesOf(child)).map(({ id }) => id) }
}

/** The family has a weekly allowance, and the servers were down for the last three weeks. */
async function seedFamilyWithUnpaidAllowance(server: TestServer) {
  await server.moveClock(after(new Date(), -21 * DAY_MS))
  const { parent, child } = await makeFamily(server, { timeZone })
  await parent.put(`/children/${child.id}/allowance`, {
    amountCents: ALLOWANCE_CENTS,
    frequency: 'weekly',
    weekday: 1,
    enabled: true,
  })
  return { child }
}

/** Uploads, submits and approves with a double tap. Returns the id of the acknowledged proof. */
async function completeOccurrence(parent: Client, child: Client, id: string) {
  const proof = await uploadProof(child, id, photo)
  await child.post(`/occurrences/${id}/submit`, { proofId: proof.id })
  await Promise.all([1, 2].map(() => parent.post(`/occurrences/${id}/approve`, {})))
  return proof.id as string
}

/** Sends the start of a form and keeps the request open. */
function startStalledUpload(url: string, child: Client, occurrenceId: string) {
  const headers = {
    authorization: `Bearer ${child.signIn.accessToken}`,
    'content-type': 'multipart/form-data; boundary=b',
  }
  const part = '--b\r\nContent-Disposition: form-data; name='
  const upload = request(`${url}/api/proofs`, { method: 'POST', headers })
  upload.on('error', () => undefined)
  upload.write(
    `${part}"occurrenceId"\r\n\r\n${occurrenceId}\r\n${part}"file"; filename="a"\r\n\r\n`,
  )
  upload.write(photo)
}

type System = Omit<Awaited<ReturnType<typeof seedSystem>>, 'families'>

async function listFileNames({ env }: System) {
  return (await storedFiles({ mediaDir: env.MEDIA_DIR })).map((path) => basename(path)).sort()
}

async function expectNoOrphanedFiles(system: System) {
  // Skips the 45 minutes for which an interrupted upload's files are held.
  await system.database.query(
    `update media_files set held_until = held_until - interval '1 hour' where held_until is not null`,
  )
  await system.triggerSweep()
  const { rows } = await system.database.query('select storage_key as key from proofs')
  const expectedNames = rows.flatMap(({ key }) => [`${key}.media`, `${key}.preview`]).sort()
  await expect.poll(() => listFileNames(system), POLL_OPTIONS).toEqual(expectedNames)
}

describe.each(['SIGKILL', 'terminated database connections'])('with %s', (fault) => {
  function injectFault(cluster: Cluster, system: System) {
    return fault === 'SIGKILL' ? cluster.killServer() : system.terminateConnections()
  }

  test(
    'every acknowledged upload is kept and every approval pays once',
    { timeout: 60_000 * ROUND_COUNT },
    async () => {
      const system = await seedSystem(seedFamilyWithTasks)
      const cluster = await system.startServers()
      const families = system.families.map(({ parent, child, occurrenceIds }) => ({
        parent: cluster.connect(parent),
        child: cluster.connect(child),
        occurrenceIds,
        proofIds: [] as string[],
      }))

      for (let round = 0; round < ROUND_COUNT; round++) {
        const completions = families.flatMap(({ parent, child, occurrenceIds, proofIds }) =>
          occurrenceIds
            .splice(0, TASKS_PER_ROUND)
            .map(async (id) => proofIds.push(await completeOccurrence(parent, child, id))),
        )
        // When the first one is approved, the others are spread over all three steps.
        await Promise.race(completions)
        await Promise.all([injectFault(cluster, system), ...completions])
      }

      expect(cluster.counts.retries).toBeGreaterThan(0)
      for (const { child, proofIds } of families) {
        const expectedCents = ROUND_COUNT * TASKS_PER_ROUND * REWARD_CENTS
        expect(await standingOf(child)).toMatchObject({ balanceCents: expectedCents })
        for (const id of proofIds) expect(await child.get(`/proofs/${id}`)).not.toHaveLength(0)
      }
      const expectedCount = ROUND_COUNT * TASKS_PER_ROUND * FAMILY_COUNT
      for (const table of ['proofs', 'ledger_entries'])
        expect((await system.database.query(`select from ${table}`)).rowCount).toBe(expectedCount)
      for (const { url } of cluster.servers)
        expect((await fetch(`${url}/api/health`)).status).toBe(200)
      await expectNoOrphanedFiles(system)
    },
  )

  test('a sweep that is interrupted while paying pays each allowance once', async () => {
    const system = await seedSystem(seedFamilyWithUnpaidAllowance)
    const lockHolder = await connectToDatabase(system.env.DATABASE_URL)
    await lockHolder.query('begin; lock table ledger_entries in share mode')
    const cluster = await system.startServers()
    await expect.poll(() => countBlockedQueries(system.database), POLL_OPTIONS).toBeGreaterThan(0)

    await injectFault(cluster, system)
    await lockHolder.query('commit')
    await system.triggerSweep()

    for (const { child } of system.families) {
      const client = cluster.connect(child)
      await expect
        .poll(() => standingOf(client), POLL_OPTIONS)
        .toMatchObject({ balanceCents: 3 * ALLOWANCE_CENTS })
    }
    // A graceful shutdown waits for the sweeps that are still running.
    for (const server of cluster.servers)
      expect(await server.kill('SIGTERM')).toMatchObject({ exitCode: 0 })
    const { rowCount } = await system.database.query('select from ledger_entries')
    expect(rowCount).toBe(3 * FAMILY_COUNT)
  })
})

test('the surviving server removes the partial upload of a killed one', async () => {
  const system = await seedSystem(seedFamilyWithTasks)
  const cluster = await system.startServers()
  const { child, occurrenceIds } = system.families[0]!
  startStalledUpload(cluster.servers[0].url, child, occurrenceIds[0])
  await expect.poll(() => listFileNames(system), POLL_OPTIONS).toHaveLength(1)

  await cluster.servers[0].kill('SIGKILL')

  expect(await listFileNames(system)).toHaveLength(1)
  await expectNoOrphanedFiles(system)
})
