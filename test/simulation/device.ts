import { once } from 'node:events'
import { Agent, request } from 'node:http'
import { text } from 'node:stream/consumers'
import type { Client } from '../support/client'
import { MINUTE_MS } from './model/calendar'
import type { SimulationServer } from './server'

const TOKEN_RENEWAL_MS = 14 * MINUTE_MS

const agent = new Agent({ keepAlive: true })

export interface Reply {
  status: number
  body: any
}

/**
 * A signed-in member's connection. It needs less CPU than the tests' `Client`: it uses `node:http`,
 * and renews its access token before a request instead of after a 401.
 */
export class Device {
  private signIn: Promise<{ accessToken: string; refreshToken: string }>
  private renewedAt: number

  constructor(
    private readonly server: SimulationServer,
    client: Client,
  ) {
    this.signIn = Promise.resolve(client.signIn)
    this.renewedAt = server.readClock()
  }

  async sendRequest(method: string, path: string, body?: object, headers = {}): Promise<Reply> {
    const authorization = `Bearer ${await this.getAccessToken()}`
    return this.sendJson(method, path, body, { ...headers, authorization })
  }

  /** Throws unless the status is 200. */
  async fetchBody(path: string): Promise<any> {
    return readBody(path, await this.sendRequest('GET', path))
  }

  private async getAccessToken(): Promise<string> {
    if (this.server.readClock() - this.renewedAt >= TOKEN_RENEWAL_MS) {
      this.renewedAt = this.server.readClock()
      this.signIn = this.signIn.then(async ({ refreshToken }) =>
        readBody('/auth/refresh', await this.sendJson('POST', '/auth/refresh', { refreshToken })),
      )
    }
    return (await this.signIn).accessToken
  }

  private async sendJson(
    method: string,
    path: string,
    body?: object,
    headers = {},
  ): Promise<Reply> {
    const outgoing = request(`${this.server.url}/api${path}`, {
      agent,
      method,
      headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
    })
    const [response] = await once(outgoing.end(JSON.stringify(body)), 'response')
    return { status: response.statusCode, body: JSON.parse((await text(response)) || '{}') }
  }
}

function readBody(path: string, { status, body }: Reply) {
  if (status !== 200) throw new Error(`${path} returned ${status} ${body.code}`)
  return body
}
