import { connect, type TidyjarClient } from '@tidyjar/api'
import { randomUUID } from 'expo-crypto'
import { SERVER_URL } from '../config/server-url'
import { withAccessToken } from './access-token'
import { send } from './send'

/** The last POST, for as long as nobody knows whether the server carried it out. */
let unanswered: { content: string; key: string } | undefined

function sendSignedIn(request: Request, memberId?: string): Promise<Response> {
  return withAccessToken((headers) => {
    const attempt = request.clone()
    for (const [name, value] of Object.entries(headers)) attempt.headers.set(name, value)
    return send(attempt)
  }, memberId)
}

/** Pressing Save again after a lost reply repeats the request with its key, so it is done once. */
async function sendKeyed(request: Request): Promise<Response> {
  if (request.method !== 'POST' || request.headers.has('idempotency-key'))
    return sendSignedIn(request)
  const content = request.url + (await request.clone().text())
  const attempt = unanswered?.content === content ? unanswered : { content, key: randomUUID() }
  unanswered = attempt
  request.headers.set('idempotency-key', attempt.key)
  const response = await sendSignedIn(request)
  if (response.status < 500 && unanswered === attempt) unanswered = undefined
  return response
}

export const api = connect(SERVER_URL, { fetch: sendKeyed })

/** A client that calls as `memberId`, whoever is active. It adds no `Idempotency-Key`. */
export function createMemberClient(memberId: string): TidyjarClient {
  return connect(SERVER_URL, { fetch: (request) => sendSignedIn(request, memberId) })
}
