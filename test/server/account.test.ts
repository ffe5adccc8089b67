import { describe, expect, test } from 'vitest'
import { Client, refusal } from '../support/client'
import { makeFamily, makeParent, PASSWORD } from '../support/family'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const NEW_PASSWORD = 'battery staple'
const NEW_EMAIL = 'new@tidyjar.test'
const SIX_DIGITS = /\b\d{6}\b/

const server = useServer()
const post = (path: string, body: unknown) => new Client(server.url).send('POST', path, body)
const login = (email: string, password = PASSWORD) => post('/auth/login', { email, password })
const otherDevice = async (email: string) => new Client(server.url, (await login(email)).body)
const isSignedIn = async (client: Client) => (await client.send('GET', '/family')).status !== 401
const reset = (email: string, code: string) =>
  post('/auth/reset-password', { email, code, newPassword: NEW_PASSWORD })
const changeEmail = (client: Client, email = NEW_EMAIL, password = PASSWORD) =>
  client.send('PUT', '/me/email', { email, password })
const confirmEmail = (client: Client, code: string) =>
  client.send('PUT', '/me/email/confirmation', { code })

async function resetCodeFor(email: string) {
  server.outbox.items.length = 0
  await post('/auth/forgot-password', { email })
  return server.outbox.waitFor(email, /(?<=reset code: )\w+/)
}

test('a parent reads and renames their account', async () => {
  const { family, parent } = await makeFamily(server)
  await parent.patch('/me', { displayName: ' Samira ' })
  expect(await parent.get('/me')).toEqual({
    id: parent.id,
    familyId: family.id,
    displayName: 'Samira',
    email: parent.email,
    language: 'en',
    role: 'owner',
  })
})

test("signing out everywhere ends the parent's sign-ins, and no child's", async () => {
  const { parent, child } = await makeFamily(server)
  const laptop = await otherDevice(parent.email)
  await parent.delete('/me/sign-ins')
  expect(await Promise.all([parent, laptop, child].map(isSignedIn))).toEqual([false, false, true])
})

test('changing the password needs the old one, and ends other sign-ins and reset codes', async () => {
  const parent = await makeParent(server)
  const laptop = await otherDevice(parent.email)
  const code = await resetCodeFor(parent.email)
  const wrong = await parent.send('PUT', '/me/password', {
    password: 'no',
    newPassword: NEW_PASSWORD,
  })
  expect(wrong).toMatchObject({ status: 403, body: { fields: { password: expect.any(String) } } })

  await parent.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD })
  expect(await Promise.all([parent, laptop].map(isSignedIn))).toEqual([true, false])
  expect((await login(parent.email)).status).toBe(401)
  expect((await login(parent.email, NEW_PASSWORD)).status).toBe(200)
  expect((await reset(parent.email, code)).status).toBe(422)
  await server.outbox.waitFor(parent.email, /password was just changed/)
})

describe('a forgotten password', () => {
  test('is set once by the mailed code, which signs in and ends all other sign-ins', async () => {
    const parent = await makeParent(server)
    const code = await resetCodeFor(parent.email)
    const { body } = await reset(parent.email.toUpperCase(), ` ${code.toLowerCase()} `)
    const fresh = new Client(server.url, body)
    expect(await Promise.all([parent, fresh].map(isSignedIn))).toEqual([false, true])
    expect((await login(parent.email)).status).toBe(401)
    expect((await login(parent.email, NEW_PASSWORD)).status).toBe(200)
    expect(await reset(parent.email, code)).toMatchObject(refusal(422, 'INVALID_RESET_CODE'))
  })

  test('gets the same answers for an unknown address, and no mail', async () => {
    const { email } = await makeParent(server)
    const answers = async (to: string) =>
      [await post('/auth/forgot-password', { email: to }), await reset(to, '00000000')].map(
        ({ status, body }) => ({ status, body }),
      )
    expect(await answers('nobody@tidyjar.test')).toEqual(await answers(email))
    await server.outbox.waitFor(email, /reset code/)
    expect(server.outbox.items.map(({ to }) => to)).toEqual([email])
  })

  test('has a code that is for one account, and ends when replaced or after 30 minutes', async () => {
    const [{ email }, other] = [await makeParent(server), await makeParent(server)]
    const [first, second] = [await resetCodeFor(email), await resetCodeFor(email)]
    await resetCodeFor(other.email)
    expect((await reset(email, first)).status).toBe(422)
    expect((await reset(other.email, second)).status).toBe(422)
    await server.goTo(MONDAY, '10:31')
    expect((await reset(email, second)).status).toBe(422)
    expect(await server.sql('select from account_codes')).toEqual([])
  })

  test('has a code that ends when its tries are used up', async () => {
    const { email } = await makeParent(server)
    const code = await resetCodeFor(email)
    await server.sql('update account_codes set tries_left = tries_left - 98')
    await Promise.all([reset(email, '00000000'), reset(email, '11111111')])
    expect(await reset(email, code)).toMatchObject(refusal(422, 'INVALID_RESET_CODE'))
  })
})

describe('a new e-mail address', () => {
  test('needs the password, and must be free', async () => {
    const [parent, other] = [await makeParent(server), await makeParent(server)]
    expect(await changeEmail(parent, NEW_EMAIL, 'no')).toMatchObject(refusal(403, 'WRONG_PASSWORD'))
    expect(await changeEmail(parent, other.email)).toMatchObject(refusal(409, 'EMAIL_IN_USE'))
    expect(await changeEmail(parent, parent.email)).toMatchObject(refusal(409, 'SAME_EMAIL'))
    expect((await changeEmail(parent, ' New@Tidyjar.test ')).body.email).toBe(NEW_EMAIL)
    expect((await login(parent.email)).status).toBe(401)
    expect((await login(NEW_EMAIL)).status).toBe(200)
  })

  test('after a typo at sign-up gets the consent code, and ends the codes at the old one', async () => {
    const parent = await makeParent(server)
    await parent.post('/family', { name: 'The Riveras', timeZone: ZONE })
    const strayConsent = await server.outbox.waitFor(parent.email, SIX_DIGITS)
    const strayReset = await resetCodeFor(parent.email)
    await changeEmail(parent)

    expect((await reset(NEW_EMAIL, strayReset)).status).toBe(422)
    expect((await parent.send('POST', '/family/consent', { code: strayConsent })).status).toBe(422)
    const code = await server.outbox.waitFor(NEW_EMAIL, SIX_DIGITS)
    expect((await parent.post('/family/consent', { code })).consentedAt).not.toBeNull()
  })

  test('after consent waits for its code, and then gets the mail that was queued', async () => {
    const { parent } = await makeFamily(server, { names: [] })
    expect((await changeEmail(parent)).body.email).toBe(parent.email)
    expect((await login(NEW_EMAIL)).status).toBe(401)
    const code = await server.outbox.waitFor(NEW_EMAIL, SIX_DIGITS)
    expect((await confirmEmail(parent, code)).body.email).toBe(NEW_EMAIL)
    await server.outbox.waitFor(parent.email, /now uses another one/)

    server.outbox.items.length = 0
    await server.goTo('2027-01-05', '11:00')
    await server.outbox.waitFor(NEW_EMAIL, /withdraw/i)
    expect(server.outbox.items.map(({ to }) => to)).toEqual([NEW_EMAIL])
  })

  test('has a code that five wrong tries end', async () => {
    const { parent } = await makeFamily(server, { names: [] })
    await changeEmail(parent)
    const code = await server.outbox.waitFor(NEW_EMAIL, SIX_DIGITS)
    const wrong = code === '000000' ? '111111' : '000000'
    for (let tries = 0; tries < 5; tries++)
      expect(await confirmEmail(parent, wrong)).toMatchObject(refusal(422, 'INVALID_EMAIL_CODE'))
    expect(await confirmEmail(parent, code)).toMatchObject(refusal(422, 'EMAIL_CODE_ENDED'))
  })

  test('is refused if someone signed up with it before it was confirmed', async () => {
    const { parent } = await makeFamily(server, { names: [] })
    await changeEmail(parent)
    const code = await server.outbox.waitFor(NEW_EMAIL, SIX_DIGITS)
    await post('/auth/register', { email: NEW_EMAIL, password: PASSWORD, displayName: 'Al' })
    expect(await confirmEmail(parent, code)).toMatchObject(refusal(409, 'EMAIL_IN_USE'))
  })
})
