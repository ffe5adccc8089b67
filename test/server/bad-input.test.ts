import { once } from 'node:events'
import { request } from 'node:http'
import { createLogger } from '@tidyjar/backend/logger'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import {
  BAD_CURSORS,
  BAD_PATH_SEGMENTS,
  generateBadValues,
  MALFORMED_JSON,
  stringifyBody,
} from '../support/bad-values'
import { makeParent } from '../support/family'
import { makeFullFamily, OPERATIONS, requestFor, type FullFamily } from '../support/every-route'
import type { Operation } from '../support/openapi'
import { startTestServer, ZONE, type TestServer } from '../support/test-server'

let server: TestServer
let sharedFamily: FullFamily
let logEntries: { level: number; msg: string; status?: number }[] = []

beforeAll(async () => {
  server = await startTestServer({
    logger: createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) }),
  })
  await server.reset()
  sharedFamily = await makeFullFamily(server)
})
beforeEach(() => void (logEntries = []))
afterAll(() => server?.stop())

/** Rules that the OpenAPI file cannot express. A variant reaches the use case only from a valid body. */
const VALID_FIELDS: Record<string, object> = {
  'POST /auth/join': { code: 'ACDEFGHJ' },
  'POST /auth/reset-password': { code: 'ACDEFGHJ' },
  'POST /children/{id}/join-code/send': { code: 'ACDEFGHJ' },
  'POST /children/{id}/jar-transfers': { from: 'spend', to: 'save' },
  'POST /family': { currency: 'USD', timeZone: ZONE },
}

const rejectSubmission = ({ parent, ids }: FullFamily) =>
  parent.send('POST', `/occurrences/${ids.occurrences}/reject`, { reason: 'Try again' })

/** State without which a route refuses every request. Each runs again after a success. */
const PRECONDITIONS: Record<string, (family: FullFamily) => Promise<unknown>> = {
  'POST /occurrences/{id}/reject': ({ parent, ids }) =>
    parent.send('POST', `/occurrences/${ids.occurrences}/undo`, {}),
  'POST /occurrences/{id}/submit': rejectSubmission,
  'POST /occurrences/{id}/mark-done': rejectSubmission,
  'POST /children/{id}/jar-transfers': ({ parent, child }) =>
    parent.put(`/children/${child.id}/jars`, { savePercent: 10, givePercent: 10 }),
  'POST /payout-requests': ({ child, ids }) =>
    child.send('POST', `/payout-requests/${ids['payout-requests']}/cancel`),
  'POST /family': async (members) => (members.parent = await makeParent(server)),
}

function getCaller({ parent, child }: FullFamily, { access }: Operation) {
  return access === 'child' ? child : parent
}

function* generateBadRequests(family: FullFamily, operation: Operation) {
  const validRequest = requestFor(family, operation)
  for (const [index, segment] of operation.path.split('/').entries()) {
    for (const value of segment.startsWith('{') ? BAD_PATH_SEGMENTS : [])
      yield { ...validRequest, path: validRequest.path.split('/').with(index, value).join('/') }
  }
  for (const { name, schema } of operation.query) {
    for (const value of [...generateBadValues(schema), ...(name === 'cursor' ? BAD_CURSORS : [])]) {
      const text = typeof value === 'string' ? value : JSON.stringify(value)
      yield { ...validRequest, query: { ...validRequest.query, [name]: text } }
    }
  }
  if (!operation.body) return
  const validBody = { ...validRequest.body, ...VALID_FIELDS[operation.name] }
  if (operation.body.properties?.proofId) validBody.proofId = family.ids.proofs
  const bodies = generateBadValues(operation.body, validBody).map(stringifyBody)
  for (const body of [...bodies, ...MALFORMED_JSON]) yield { ...validRequest, body }
}

/** Announces 100 bytes, sends a few, and disconnects once the server has begun the request. */
async function sendTruncatedBody(operation: Operation, lengthHeaders: Record<string, string>) {
  const outgoing = request(`${server.url}/api${requestFor(sharedFamily, operation).path}`, {
    method: operation.method,
    agent: false,
    headers: {
      authorization: `Bearer ${getCaller(sharedFamily, operation).signIn.accessToken}`,
      'content-type': operation.body ? 'application/json' : 'multipart/form-data; boundary=b',
      expect: '100-continue',
      ...lengthHeaders,
    },
  })
  await once(outgoing, 'continue')
  outgoing.write('{"name":', () => outgoing.destroy())
  await once(outgoing, 'error')
}

test.each([{ 'content-length': '100' }, { 'transfer-encoding': 'chunked' }])(
  'a truncated body with %o is a client error on every route',
  async (lengthHeaders) => {
    const operations = OPERATIONS.filter(({ method }) => method !== 'GET')
    for (const operation of operations) await sendTruncatedBody(operation, lengthHeaders)
    const listResponses = () => logEntries.filter(({ msg }) => msg === 'request')
    await expect.poll(listResponses, { timeout: 10_000 }).toHaveLength(operations.length)
    expect(listResponses().filter(({ status }) => status !== 422)).toEqual([])
  },
)

test.each(OPERATIONS.filter(({ path, query, body }) => path.includes('{') || query.length || body))(
  '$name never answers 5xx to bad input',
  async (operation) => {
    const establishPrecondition = PRECONDITIONS[operation.name]
    const family = establishPrecondition ? await makeFullFamily(server) : sharedFamily
    await establishPrecondition?.(family)
    for (const { path, query, body } of generateBadRequests(family, operation)) {
      const target = `${path}?${new URLSearchParams(query)}`
      const reply = await getCaller(family, operation).send(operation.method, target, body, {
        'idempotency-key': crypto.randomUUID(),
      })
      expect(reply.status, JSON.stringify([target, body, logEntries.at(-2)])).toBeLessThan(500)
      if (reply.status < 300) await establishPrecondition?.(family)
    }
  },
)
