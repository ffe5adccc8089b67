import { expect, test } from 'vitest'
import { readS3Options, readSettings } from './settings'

const KEY = Buffer.alloc(32).toString('base64')
const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://tidyjar@db.test/tidyjar',
  MASTER_KEY: KEY,
  SMTP_URL: 'smtps://mail.test',
  PUBLIC_URL: 'https://tidyjar.test',
}

test.each(['http://localhost:3000', 'http://127.0.0.1', 'http://[::1]:3000'])(
  'PUBLIC_URL may be %s',
  (url) => {
    expect(readSettings({ ...REQUIRED_SETTINGS, PUBLIC_URL: ` ${url}/ ` }).PUBLIC_URL).toBe(url)
  },
)

test.each([
  ['PUBLIC_URL', 'http://tidyjar.test'],
  ['PUBLIC_URL', 'http://localhost.tidyjar.test'],
  ['PUBLIC_URL', 'tidyjar.test'],
  ['MASTER_KEY', 'c2hvcnQ='],
  ['SMTP_URL', ' '],
  ['PORT', 'eighty'],
])('%s=%j is refused by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`Set ${name} to`)
})

test('PREVIOUS_MASTER_KEY requires a raised MASTER_KEY_VERSION', () => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, PREVIOUS_MASTER_KEY: KEY })).toThrow(
    'Set MASTER_KEY_VERSION to one more',
  )
})

test('blank S3 settings select the directory store', () => {
  expect(readS3Options({ S3_ENDPOINT: '', S3_BUCKET: ' ' })).toBeUndefined()
})

test('one S3 setting requires the address and explicit credentials', () => {
  expect(() => readS3Options({ S3_BUCKET: 'media', AWS_ACCESS_KEY_ID: 'ignored' })).toThrow(
    /S3_ENDPOINT.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
  )
})
