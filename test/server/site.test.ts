import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { brotliDecompressSync, gunzipSync } from 'node:zlib'
import { createSite } from '@tidyjar/backend/transport/site'
import { afterAll, expect, test } from 'vitest'
import { SCRIPT_PATH, writeSite } from '../support/site-files'

const directory = await mkdtemp(join(tmpdir(), 'tidyjar-site-'))
await writeSite(directory)
const site = createSite(directory)
afterAll(() => rm(directory, { recursive: true }))

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['identity', null, (content: ArrayBuffer) => Buffer.from(content)],
])('Accept-Encoding "%s" gets the encoding %s', async (accepted, encoding, decompress) => {
  const response = await site.request(SCRIPT_PATH, { headers: { 'accept-encoding': accepted } })
  expect(response.headers.get('content-encoding')).toBe(encoding)
  expect(response.headers.get('vary')).toBe('Accept-Encoding')
  expect(String(decompress(await response.arrayBuffer()))).toBe('// bundle')
})

test('a file with a content hash is cached for a year', async () => {
  const { headers } = await site.request(SCRIPT_PATH)
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable')
})

test.each(['/', '/index.html', '/tasks', '/manifest.webmanifest', '/service-worker.js'])(
  '%s is revalidated on every use',
  async (path) => {
    const { status, headers } = await site.request(path)
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-cache'])
  },
)

test("an app route gets the app's page", async () => {
  const response = await site.request(`/children/${crypto.randomUUID()}`)
  expect(await response.text()).toContain('<title>Tidyjar</title>')
})

test('a missing file answers 404, which is not cached', async () => {
  const { status, headers } = await site.request(SCRIPT_PATH.replace('index', 'removed'))
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-cache'])
})

test.each(['/%00.js', '/%ff.js', '/..%2fpackage.json', `/${'x'.repeat(5000)}.js`])(
  'malformed file path %# answers 404',
  async (path) => expect((await site.request(path)).status).toBe(404),
)

test('the page may run only its own scripts, and cannot be framed', async () => {
  const { headers } = await site.request('/')
  expect(headers.get('content-security-policy')!.split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self' blob:",
      "frame-ancestors 'none'",
    ]),
  )
})

test('the page pins HTTPS, and may use the camera but not the location', async () => {
  const { headers } = await site.request('/')
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000')
  expect(headers.get('permissions-policy')).toMatch(/camera=\(self\).*geolocation=\(\)/)
})
