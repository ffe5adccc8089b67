import { exitWith, launchDevServer, stopOnSignal } from './launch'

const server = await launchDevServer().catch(exitWith)
stopOnSignal(server.stop)
