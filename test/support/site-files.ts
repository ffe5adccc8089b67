import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { compressSite } from '../../backend/scripts/compress-site'

export const SCRIPT_PATH = `/_expo/static/js/web/index-${'a1'.repeat(16)}.js`

/** Stands in for the Expo export, which takes a minute and which the browser tests cover. */
const SITE_FILES = {
  '/index.html': '<!doctype html><title>Tidyjar</title>',
  '/manifest.webmanifest': '{}',
  '/service-worker.js': '// worker',
  [SCRIPT_PATH]: '// bundle',
}

export async function writeSite(directory: string) {
  for (const [path, content] of Object.entries(SITE_FILES)) {
    await mkdir(dirname(join(directory, path)), { recursive: true })
    await writeFile(join(directory, path), content)
  }
  await compressSite(directory)
}
