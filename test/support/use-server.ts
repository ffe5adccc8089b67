import { afterAll, beforeAll, beforeEach } from 'vitest'
import { startTestServer, type TestServer, type TestServerOptions } from './test-server'

/** One server for a test file. Each test finds it empty, on Monday morning. */
export function useServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer
  beforeAll(async () => void Object.assign(server, await startTestServer(options)))
  beforeEach(() => server.reset())
  afterAll(() => server.stop?.())
  return server
}
