import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from '@playwright/test'

const DEV_MARKERS = ['Dev panel', '/outbox']

async function findDevMarkers(workspace: string) {
  const directory = join(workspace, 'dist/web/_expo/static/js/web')
  const scripts = await Promise.all(
    (await readdir(directory)).map((name) => readFile(join(directory, name), 'utf8')),
  )
  return DEV_MARKERS.filter((marker) => scripts.some((script) => script.includes(marker)))
}

test('the dev panel and its routes are in the dev export only', async () => {
  expect(await findDevMarkers('dev/app')).toEqual(DEV_MARKERS)
  expect(await findDevMarkers('apps/mobile')).toEqual([])
})
