import { cp, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'
import rootManifest from '../../package.json' with { type: 'json' }
import backendManifest from '../package.json' with { type: 'json' }

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

/** Workspace packages are TypeScript source, so they are bundled. The others stay external. */
const dependencies = Object.fromEntries(
  Object.entries(backendManifest.dependencies).filter(([name]) => !name.startsWith('@tidyjar/')),
)

const buildManifest = {
  name: rootManifest.name,
  version: rootManifest.version,
  private: true,
  type: 'module',
  scripts: {
    start: 'node server/main.js',
    'rotate-master-key': 'node server/rotate-master-key.js',
  },
  dependencies,
  engines: rootManifest.engines,
}

/**
 * Writes the server, its migrations and its manifest to `outputDirectory`.
 * Returns the paths of the bundled modules, relative to the project.
 */
export async function bundleServer(outputDirectory: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['backend/src/main.ts', 'backend/src/rotate-master-key.ts'],
    outdir: join(outputDirectory, 'server'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  })
  await cp(join(PROJECT_DIRECTORY, 'backend/migrations'), join(outputDirectory, 'migrations'), {
    recursive: true,
  })
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(buildManifest, null, 2))
  // `npm install` in the build prunes this lockfile and keeps the versions that were tested.
  await cp(join(PROJECT_DIRECTORY, 'package-lock.json'), join(outputDirectory, 'package-lock.json'))
  return Object.keys(metafile.inputs)
}
