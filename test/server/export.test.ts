import { afterEach, expect, test, vi } from 'vitest'
import { makeTask } from '../support/chores'
import type { Client } from '../support/client'
import { makeFamily } from '../support/family'
import { makeLivedInFamily } from '../support/lived-in-family'
import { makeVideo, submitWithFile } from '../support/media'
import { useServer } from '../support/use-server'
import { unzip } from '../support/zip'

const server = useServer()
afterEach(() => void vi.restoreAllMocks())

/** Tables that have no list of their own name in `family.json`, and why. */
const NOT_LISTED = {
  families: 'exported as `family`',
  sessions: "secrets; a child's are exported as `devices`",
  notification_settings: 'exported with each of the `parents`',
  review_reminders: 'a timer for a mail',
  account_codes: 'secrets',
  rate_limits: 'tied to no family',
  consent_codes: 'secrets',
  join_codes: 'secrets',
  server_key: 'a secret',
  join_attempts: 'tied to no family',
  media_files: 'storage keys',
  queued_mail: 'copies of exported data, on their way out',
  saved_replies: 'copies of exported data',
}

async function exportOf(parent: Client) {
  const files = unzip(await parent.get('/family/export'))
  const json = files['family.json']!.toString()
  return { files, json, data: JSON.parse(json), csv: files['ledger.csv']!.toString().split('\r\n') }
}

test('every table in the database is exported in full, or is left out for a reason', async () => {
  const { data } = await exportOf((await makeLivedInFamily(server)).parent)
  const tables = await server.sql(`select tablename from pg_tables where schemaname = 'public'`)
  for (const { tablename } of tables.filter((table) => !(table.tablename in NOT_LISTED))) {
    const list = tablename.replace(/_(.)/g, (_: string, letter: string) => letter.toUpperCase())
    const rows = await server.sql(`select from ${tablename}`)
    expect.soft(data[list]?.length, `${list} in EXPORTED_TABLES`).toBe(rows.length)
  }
})

test("it holds the family's text and media, and no secrets or other family", async () => {
  const neighbors = await makeLivedInFamily(server, ['Ivy'])
  const { parent, coParent, child } = await makeLivedInFamily(server, ['../Zoë'])
  const { files, json, data } = await exportOf(coParent)
  expect(data).toMatchObject({
    family: { name: 'The Riveras', consentedBy: parent.id },
    parents: [{ email: parent.email, role: 'owner' }, { email: coParent.email }],
    children: [{ displayName: '../Zoë', balanceCents: 350, saveCents: 250, giveCents: 50 }],
    goals: [{ name: 'Helmet for ../Zoë' }],
    interestRules: [{ rateBasisPoints: 1000 }],
    payoutRequests: [{ note: 'Helmet for ../Zoë', declineReason: 'Later, ../Zoë' }],
    devices: [{ childId: child.id, deviceId: child.deviceId }],
    paymentHandles: [{ handles: { venmo: 'kid-number-0' } }],
  })
  const [{ id, storage_key }] = await server.sql('select * from proofs where child_id = $1', [
    child.id,
  ])
  const photo = `media/2027-01-04_-Zoë_${id}.jpg`
  expect(Object.keys(files)).toEqual(['family.json', 'ledger.csv', photo])
  expect(files[photo]).toEqual(await parent.get(`/proofs/${id}`))
  expect(json).not.toMatch(/argon2|hash"|key"|token"|"Buffer"/i)
  for (const trace of [storage_key, neighbors.family.id, neighbors.parent.email, 'Ivy'])
    expect(json).not.toContain(trace)
})

test('in the ledger, text never becomes a formula and amounts stay numbers', async () => {
  const { parent, child } = await makeFamily(server, { names: ['@Zoë'], timeZone: 'Asia/Tokyo' })
  for (const [amountCents, note] of [
    [-150, '=1+1'],
    [1000, '-2, "or so"\nmaybe'],
    [-5, '+A1'],
  ])
    await parent.post('/adjustments', { childId: child.id, amountCents, note })
  expect((await exportOf(parent)).csv.map((line) => line.replace(/00:0\d/, '00:00'))).toEqual([
    '\uFEFF"Date","Time","Child","Type","Amount","Balance","Currency","Method","Note","Save jar change","Give jar change"',
    `"2027-01-05","00:00","'@Zoë","adjustment",-1.50,-1.50,"USD",,"'=1+1",0.00,0.00`,
    `"2027-01-05","00:00","'@Zoë","adjustment",10.00,8.50,"USD",,"'-2, ""or so""\nmaybe",0.00,0.00`,
    `"2027-01-05","00:00","'@Zoë","adjustment",-0.05,8.45,"USD",,"'+A1",0.00,0.00`,
    '',
  ])
})

test.each([
  ['JPY', '-1500'],
  ['KWD', '-1.500'],
])('an amount in %s is written as %s', async (currency, amount) => {
  const { parent, child } = await makeFamily(server, { currency })
  await parent.post('/adjustments', { childId: child.id, amountCents: -1500, note: 'Window' })
  expect((await exportOf(parent)).csv[1]).toContain(`,${amount},${amount},"${currency}"`)
})

test('a long history comes out whole, each row once', async () => {
  const { parent } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await server.sql(
    `insert into ledger_entries (family_id, child_id, type, amount_cents, created_at)
     select family_id, id, 'allowance', 1, '2026-01-01' from children, generate_series(1, 1500)`,
  )
  const { data, csv } = await exportOf(parent)
  expect(data.ledgerEntries).toHaveLength(3000)
  expect(new Set(data.ledgerEntries.map(({ id }: any) => id)).size).toBe(3000)
  expect(csv[1500]).toContain('"Maya","allowance",0.01,15.00')
  expect(csv[3000]).toContain('"Theo","allowance",0.01,15.00')
})

test('media is read only as fast as it is downloaded, and is closed when that is broken off', async () => {
  const { parent, child } = await makeFamily(server)
  // The first is more than the sockets' buffers hold.
  for (const sizeBytes of [30e6, 1e4]) {
    await makeTask(parent, [child], { proofType: 'video' })
    await submitWithFile(child, 'video', await makeVideo(5, { sizeBytes }))
  }
  const reads = vi.spyOn(server.runtime.mediaStore, 'read').mock
  const response = await fetch(`${server.url}/api/family/export`, {
    headers: { authorization: `Bearer ${parent.signIn.accessToken}` },
  })
  const patiently = { timeout: 20_000 }
  await expect.poll(() => reads.calls.length, patiently).toBeGreaterThan(0)
  await response.body!.cancel()
  await expect
    .poll(() => reads.settledResults.every(({ value }) => value?.destroyed), patiently)
    .toBe(true)
  expect(new Set(reads.calls.map(([key]) => key)).size).toBe(1)
})

test('a download fails once its parent is removed from the family', async () => {
  const { parent, coParent } = await makeLivedInFamily(server)
  const { read } = server.runtime.mediaStore
  vi.spyOn(console, 'error').mockReturnValue()
  vi.spyOn(server.runtime.mediaStore, 'read').mockImplementationOnce(async (...range) => {
    await parent.delete(`/family/parents/${coParent.id}`)
    return read(...range)
  })
  await expect(coParent.get('/family/export')).rejects.toThrow('terminated')
})
