import { connect, dataOf } from '@tidyjar/api'
import { CHILD_COLORS } from '@tidyjar/api/inputs/child'
import type { DevServer } from '../server/dev-server'
import type { DemoChild } from './submissions'
import { DEMO_PARENT } from './logins'
import { addJoinedChild, foundFamily, memberOf, type Member } from './members'

export type Household = Record<'sam' | 'alex', Member> & Record<'maya' | 'theo' | 'ivy', DemoChild>

export async function createHousehold(
  server: Pick<DevServer, 'url' | 'outbox'>,
  timeZone: string,
): Promise<Household> {
  const { url } = server
  const sam = await foundFamily(server, DEMO_PARENT, {
    name: 'The Riveras',
    currency: 'USD',
    timeZone,
  })

  const account = { ...DEMO_PARENT, displayName: 'Alex', email: 'alex@tidyjar.test' }
  const alex = memberOf(url, await dataOf(connect(url).POST('/auth/register', { body: account })))
  const { code } = await dataOf(sam.api.POST('/family/invites', { body: { email: account.email } }))
  await dataOf(alex.api.POST('/family/invites/accept', { body: { code } }))

  async function child(displayName: string, color: string): Promise<DemoChild> {
    return { ...(await addJoinedChild(url, sam, { displayName, avatarColor: color })), color }
  }
  const { purple, teal, pink } = CHILD_COLORS
  return {
    sam,
    alex,
    maya: await child('Maya', purple),
    theo: await child('Theo', teal),
    ivy: await child('Ivy', pink),
  }
}
