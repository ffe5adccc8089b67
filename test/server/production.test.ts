import { get } from 'node:http'
import { expect, test } from 'vitest'
import { databaseUrl } from '../../dev/server/postgres'
import { Client } from '../support/client'
import { makeFamily } from '../support/family'
import { useProductionBuild } from '../support/production-build'
import { SCRIPT_PATH } from '../support/site-files'
import { connectToDatabase, countBlockedQueries, seedDatabase } from '../support/seed-database'

const build = useProductionBuild()

const POLL_OPTIONS = { timeout: 20_000 }

test('the bundle holds no module from dev/ or test/', () => {
  expect(build.modulePaths).toContain('backend/src/server.ts')
  const allowedPath = /^(backend\/src|packages)\/|node_modules\//
  expect(build.modulePaths.filter((path) => !allowedPath.test(path))).toEqual([])
})

test('it refuses to start without its settings, and names each missing one', async () => {
  const { exitCode, output } = await build.spawnScript('main', {}).exited
  expect(exitCode).toBe(1)
  expect(output.match(/(?<=Set )\w+/g)).toEqual([
    'DATABASE_URL',
    'MASTER_KEY',
    'SMTP_URL',
    'PUBLIC_URL',
  ])
})

test('one process serves the API and the browser app, and no dev route', async () => {
  const { env, parent } = await seedDatabase(makeFamily)
  const { url } = await build.startServer(env)

  expect(await new Client(url, parent.signIn).get('/family')).toMatchObject({ name: 'The Riveras' })
  expect(await (await fetch(url + SCRIPT_PATH)).text()).toBe('// bundle')
  expect(await (await fetch(`${url}/dev/outbox`)).text()).toContain('<!doctype html>')
  expect((await fetch(`${url}/dev/clock`, { method: 'POST' })).status).toBe(404)
})

test('plain HTTP is redirected or refused, except on loopback and for health checks', async () => {
  const { env } = await seedDatabase(async () => ({}))
  const { url } = await build.startServer(env)
  // `fetch` cannot set the Host header.
  const request = (path: string, headers: Record<string, string>) =>
    new Promise((resolve) =>
      get(url + path, { headers: { host: 'tidyjar.test', ...headers } }, (response) =>
        resolve({ status: response.resume().statusCode, location: response.headers.location }),
      ),
    )

  expect(await request('/join?code=A', { 'x-forwarded-proto': 'http' })).toEqual({
    status: 308,
    location: 'https://tidyjar.test/join?code=A',
  })
  expect(await request('/api/family', { 'x-forwarded-proto': 'http' })).toEqual({ status: 403 })
  expect(await request('/', {})).toEqual({ status: 403 })
  expect(await request('/', { 'x-forwarded-proto': 'https' })).toEqual({ status: 200 })
  expect(await request('/', { host: 'localhost:3000' })).toEqual({ status: 200 })
  expect(await request('/api/health', {})).toEqual({ status: 200 })
})

test('the health check answers 503 while the database is down, and recovers', async () => {
  const { env, databaseName, terminateConnections } = await seedDatabase(async () => ({}))
  const { url } = await build.startServer(env)
  const admin = await connectToDatabase(databaseUrl('postgres'))
  const getStatus = async (path: string) => (await fetch(url + path)).status

  await admin.query(`alter database ${databaseName} allow_connections false`)
  await terminateConnections()
  await expect.poll(() => getStatus('/api/health'), POLL_OPTIONS).toBe(503)
  expect(await getStatus('/api/server')).toBe(200)

  await admin.query(`alter database ${databaseName} allow_connections true`)
  await expect.poll(() => getStatus('/api/health'), POLL_OPTIONS).toBe(200)
})

test('SIGTERM ends event streams, lets a running request finish, and exits with 0', async () => {
  const { env, parent, database } = await seedDatabase(makeFamily)
  const server = await build.startServer(env)
  const eventStream = await fetch(`${server.url}/api/events`, {
    headers: { authorization: `Bearer ${parent.signIn.accessToken}` },
  })
  const lockHolder = await connectToDatabase(env.DATABASE_URL)
  await lockHolder.query('begin; select from families for update')
  const renaming = new Client(server.url, parent.signIn).patch('/family', { name: 'The Parks' })
  await expect.poll(() => countBlockedQueries(database), POLL_OPTIONS).toBe(1)

  const exited = server.kill('SIGTERM')
  expect(await eventStream.text()).toContain('event: ready')
  await lockHolder.query('commit')

  expect(await renaming).toMatchObject({ name: 'The Parks' })
  expect(await exited).toMatchObject({ exitCode: 0 })
})
