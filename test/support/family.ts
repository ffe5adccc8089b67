import { Client } from './client'
import { ZONE, type TestServer } from './test-server'

export const PASSWORD = 'correct horse'

export async function makeParent(server: TestServer, displayName = 'Sam') {
  const email = `${crypto.randomUUID().slice(0, 8)}@tidyjar.test`
  const signIn = await new Client(server.url).post('/auth/register', {
    email,
    password: PASSWORD,
    displayName,
  })
  return Object.assign(new Client(server.url, signIn), { email })
}

export async function makeChild(parent: Client, displayName: string, pin?: string) {
  const { joinCode } = await parent.post('/children', { displayName, pin })
  const deviceId = crypto.randomUUID()
  const signIn = await new Client(parent.url).post('/auth/join', {
    code: joinCode.code,
    pin,
    deviceId,
  })
  return Object.assign(new Client(parent.url, signIn), { deviceId, code: joinCode.code as string })
}

/** A family that has given consent, with each child joined on a device. */
export async function makeFamily(
  server: TestServer,
  {
    names = ['Maya'],
    ...fields
  }: { names?: string[]; name?: string; currency?: string; timeZone?: string } = {},
) {
  const parent = await makeParent(server)
  await parent.post('/family', { name: 'The Riveras', currency: 'USD', timeZone: ZONE, ...fields })
  const family = await parent.post('/family/consent', {
    code: await server.outbox.waitFor(parent.email, /\b\d{6}\b/),
  })
  const children = []
  for (const name of names) children.push(await makeChild(parent, name))
  return { family, parent, children, child: children[0]! }
}

/** A second parent in the first one's family. */
export async function addCoParent(server: TestServer, parent: Client, displayName = 'Alex') {
  const coParent = await makeParent(server, displayName)
  const { code } = await parent.post('/family/invites', { email: coParent.email })
  await coParent.post('/family/invites/accept', { code })
  return coParent
}

/** The child as `GET /family` shows it now: balance, streak and so on. */
export async function standingOf(child: Client) {
  return (await child.get('/family')).children[0]
}
