import { randomUUID } from 'node:crypto'
import { connect, dataOf, type Schemas, type TidyjarClient } from '@tidyjar/api'
import type { SignUpInput } from '@tidyjar/api/inputs/auth'
import type { ChildInput } from '@tidyjar/api/inputs/child'
import type { FamilyInput } from '@tidyjar/api/inputs/family'
import type { DevServer } from '../server/dev-server'

/** A signed-in parent or child, who acts through the real API. */
export interface Member {
  id: string
  api: TidyjarClient
}

/** Its access token is renewed whenever the clock has moved past it. */
export function memberOf(url: string, signIn: Schemas['SignIn']): Member {
  let tokens = signIn
  function send(request: Request): Promise<Response> {
    request.headers.set('authorization', `Bearer ${tokens.accessToken}`)
    return fetch(request)
  }
  async function sendSignedIn(request: Request): Promise<Response> {
    const { refreshToken } = tokens
    const response = await send(request.clone())
    if (response.status !== 401) return response
    tokens = await dataOf(connect(url).POST('/auth/refresh', { body: { refreshToken } }))
    return send(request)
  }
  return { id: signIn.memberId, api: connect(url, { fetch: sendSignedIn }) }
}

/** Signs a parent up, creates the family and gives consent. */
export async function foundFamily(
  { url, outbox }: Pick<DevServer, 'url' | 'outbox'>,
  account: SignUpInput,
  family: FamilyInput,
): Promise<Member> {
  const parent = memberOf(url, await dataOf(connect(url).POST('/auth/register', { body: account })))
  await dataOf(parent.api.POST('/family', { body: family }))
  const code = await outbox.waitFor(account.email, /\b\d{6}\b/)
  await dataOf(parent.api.POST('/family/consent', { body: { code } }))
  return parent
}

export async function addJoinedChild(
  url: string,
  parent: Member,
  child: ChildInput,
): Promise<Member> {
  const { joinCode } = await dataOf(parent.api.POST('/children', { body: child }))
  const body = { code: joinCode.code, pin: child.pin, deviceId: randomUUID() }
  return memberOf(url, await dataOf(connect(url).POST('/auth/join', { body })))
}
