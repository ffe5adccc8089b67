import { randomBytes } from 'node:crypto'
import { expect, test } from 'vitest'
import { Client } from '../support/client'
import { makeFamily, makeParent } from '../support/family'
import { useProductionBuild } from '../support/production-build'
import { connectToDatabase, countBlockedQueries, seedDatabase } from '../support/seed-database'
import { ZONE } from '../support/test-server'

const build = useProductionBuild()

async function prepareRotation() {
  const seeded = await seedDatabase(async (server) => ({
    ...(await makeFamily(server)),
    newParent: await makeParent(server),
  }))
  const { env, database } = seeded
  const newKeyEnv = {
    ...env,
    MASTER_KEY: randomBytes(32).toString('base64'),
    MASTER_KEY_VERSION: '2',
  }
  const bothKeysEnv = { ...newKeyEnv, PREVIOUS_MASTER_KEY: env.MASTER_KEY }
  async function listKeyVersions() {
    const { rows } = await database.query(`
      select get_byte(wrapped_key, 0) as version from server_key
      union select get_byte(wrapped_key, 0) from families order by version`)
    return rows.map((row) => row.version)
  }
  const spawnRotation = () => build.spawnScript('rotate-master-key', bothKeysEnv)
  return { ...seeded, newKeyEnv, bothKeysEnv, listKeyVersions, spawnRotation }
}

const NEW_FAMILY = { name: 'The Parks', currency: 'USD', timeZone: ZONE }

async function getFamilyName(server: { url: string }, parent: Client) {
  return (await new Client(server.url, parent.signIn).get('/family')).name
}

test('a server keeps working through a rotation, after which the old key is not needed', async () => {
  const { parent, newParent, newKeyEnv, bothKeysEnv, spawnRotation } = await prepareRotation()
  const server = await build.startServer(bothKeysEnv)

  expect(await spawnRotation().exited).toMatchObject({ exitCode: 0 })
  expect(await getFamilyName(server, parent)).toBe('The Riveras')
  await new Client(server.url, newParent.signIn).post('/family', NEW_FAMILY)

  const restartedServer = await build.startServer(newKeyEnv)
  expect(await getFamilyName(restartedServer, parent)).toBe('The Riveras')
  expect(await getFamilyName(restartedServer, newParent)).toBe('The Parks')
})

test('nothing uses the new key while a running server lacks it', async () => {
  const { newParent, env, bothKeysEnv, listKeyVersions, spawnRotation } = await prepareRotation()
  const [oldServer, newServer] = await Promise.all([env, bothKeysEnv].map(build.startServer))

  await new Client(newServer.url, newParent.signIn).post('/family', NEW_FAMILY)
  expect(await spawnRotation().exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining('A running server has another MASTER_KEY'),
  })

  expect(await listKeyVersions()).toEqual([1])
  expect(await getFamilyName(oldServer, newParent)).toBe('The Parks')
})

test('an interrupted rotation is reported at startup, and a second run finishes it', async () => {
  const { env, database, newKeyEnv, listKeyVersions, spawnRotation, terminateConnections } =
    await prepareRotation()
  const lockHolder = await connectToDatabase(env.DATABASE_URL)
  await lockHolder.query('begin; select from families for update')
  const rotation = spawnRotation()
  await expect.poll(() => countBlockedQueries(database), { timeout: 30_000 }).toBe(1)
  await rotation.kill('SIGKILL')
  await terminateConnections()
  await expect.poll(() => countBlockedQueries(database)).toBe(0)
  await lockHolder.query('commit')
  expect(await listKeyVersions()).toEqual([1, 2])

  expect((await build.spawnServer(newKeyEnv).exited).output).toContain('A rotation is unfinished')
  expect(await spawnRotation().exited).toMatchObject({ exitCode: 0 })
  expect(await listKeyVersions()).toEqual([2])
})

test('a server refuses to start with a wrong master key', async () => {
  const { newKeyEnv } = await prepareRotation()
  expect(await build.spawnServer(newKeyEnv).exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining('MASTER_KEY is not the key'),
  })
})
