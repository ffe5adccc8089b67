import { Client } from './client'
import { makeFamily } from './family'
import type { TestServer } from './test-server'

export const DEVICE_ID = 'tablet'

export function joinSharedDevice(server: TestServer, code: string, pin?: string) {
  const body = { code, pin, deviceId: DEVICE_ID, shared: true }
  return new Client(server.url).send('POST', '/auth/join', body)
}

/** Maya (PIN 1111) and Theo (PIN 2222), joined on one device. */
export async function makeSharedDevice(server: TestServer) {
  const { parent } = await makeFamily(server, { names: [] })
  async function addChild(displayName: string, pin: string) {
    const { joinCode } = await parent.post('/children', { displayName, pin })
    return new Client(server.url, (await joinSharedDevice(server, joinCode.code, pin)).body)
  }
  return { parent, maya: await addChild('Maya', '1111'), theo: await addChild('Theo', '2222') }
}
