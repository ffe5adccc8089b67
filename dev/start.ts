import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { networkInterfaces } from 'node:os'
import { checkPortFree, exitWith, launchDevServer, stopOnSignal } from './server/launch'
import { devSettings } from './server/settings'

const { port, appPort, lan } = devSettings
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((info) => info?.family === 'IPv4' && !info.internal)?.address
const host = (lan && (process.env.LAN_HOST || lanAddress)) || 'localhost'

await checkPortFree(appPort, 'APP_PORT').catch(exitWith)
const server = await launchDevServer().catch(exitWith)

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli')
const bundler = spawn(
  process.execPath,
  [expoCli, 'start', '--dev-client', '--port', String(appPort), lan ? '--lan' : '--localhost'],
  {
    cwd: new URL('app', import.meta.url),
    // Without the keyboard, Expo leaves Ctrl-C to this process.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      // These two keep Expo from calling its servers and from downloading its debugger.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Otherwise each lazy chunk is bundled on first use, behind a spinner that looks like a hang.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  },
)
const bundlerEnded = once(bundler, 'exit')
console.log(`\nOpen Tidyjar at http://localhost:${appPort} (the first load takes about a minute)\n`)

stopOnSignal(async () => {
  bundler.kill()
  await Promise.all([bundlerEnded, server.stop()])
})
await bundlerEnded
process.kill(process.pid, 'SIGTERM')
