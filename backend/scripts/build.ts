import { cp, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { bundleServer, PROJECT_DIRECTORY } from './bundle-server'
import { compressSite } from './compress-site'

const outputDirectory = join(PROJECT_DIRECTORY, 'dist')
const siteDirectory = join(outputDirectory, 'web')

await rm(outputDirectory, { recursive: true, force: true })
await bundleServer(outputDirectory)
await cp(join(PROJECT_DIRECTORY, 'apps/mobile/dist/web'), siteDirectory, { recursive: true })
await compressSite(siteDirectory)
console.log(`Built ${outputDirectory}`)
