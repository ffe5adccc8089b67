import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { bundleServer, PROJECT_DIRECTORY } from '../../backend/scripts/bundle-server'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest'
import { writeSite } from './site-files'

type Environment = Record<string, string | undefined>
export type ServerProcess = Awaited<
  ReturnType<ReturnType<typeof useProductionBuild>['startServer']>
>

/** Links only what the build's manifest names, so that an import of anything else fails. */
async function linkDependencies(directory: string) {
  const { dependencies } = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8'))
  for (const name of Object.keys(dependencies)) {
    const linkPath = join(directory, 'node_modules', name)
    await mkdir(dirname(linkPath), { recursive: true })
    await symlink(join(PROJECT_DIRECTORY, 'node_modules', name), linkPath, 'junction')
  }
}

/** Builds the server outside the project. Its processes are killed when their test ends. */
export function useProductionBuild() {
  let directory: string
  const modulePaths: string[] = []
  // Accepts and discards mail. Killed servers reset its connections.
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
  }).on('error', () => undefined)

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'tidyjar-build-'))
    modulePaths.push(...(await bundleServer(directory)))
    await writeSite(join(directory, 'web'))
    await linkDependencies(directory)
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening')
  })
  afterAll(async () => {
    await new Promise<void>((resolve) => smtpServer.close(resolve))
    await rm(directory, { recursive: true })
  })

  function spawnScript(name: 'main' | 'rotate-master-key', env: Environment) {
    const child = spawn(process.execPath, [`server/${name}.js`], { cwd: directory, env })
    let output = ''
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (output += chunk))
    const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }))
    function kill(signal: NodeJS.Signals) {
      child.kill(signal)
      return exited
    }
    onTestFinished(async () => void (await kill('SIGKILL')))
    return { exited, kill, getOutput: () => output }
  }

  function spawnServer(env: Environment) {
    return spawnScript('main', {
      SMTP_URL: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
      PUBLIC_URL: 'https://tidyjar.test',
      TRUSTED_PROXIES: '1',
      PORT: '0',
      ...env,
    })
  }

  async function startServer(env: Environment) {
    const server = spawnServer(env)
    const port = await vi.waitFor(() => {
      const match = /"port":(\d+),"msg":"listening"/.exec(server.getOutput())
      if (!match) throw new Error(`The server is not listening. Output: ${server.getOutput()}`)
      return match[1]
    }, 45_000)
    return { ...server, url: `http://127.0.0.1:${port}` }
  }

  return { modulePaths, spawnScript, spawnServer, startServer }
}
