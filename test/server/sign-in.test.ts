import { expect, test } from 'vitest'
import { Client, refusal } from '../support/client'
import { makeFamily, makeParent, PASSWORD } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()
const post = (path: string, body: unknown) => new Client(server.url).send('POST', path, body)
const refresh = (refreshToken: string) => post('/auth/refresh', { refreshToken })

test('an e-mail address ignores case and outer spaces', async () => {
  const { email } = await makeParent(server)
  const typed = { email: ` ${email.toUpperCase()} `, password: PASSWORD }
  expect(await post('/auth/login', typed)).toMatchObject({ status: 200, body: { role: 'parent' } })
  expect(await post('/auth/register', { ...typed, displayName: 'Al' })).toMatchObject(
    refusal(409, 'EMAIL_TAKEN'),
  )
})

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await makeParent(server)
  const wrong = await post('/auth/login', { email, password: 'wrong horse' })
  const unknown = await post('/auth/login', { email: 'nobody@tidyjar.test', password: PASSWORD })
  expect(wrong).toMatchObject(refusal(401, 'INVALID_CREDENTIALS'))
  expect(unknown.body).toEqual(wrong.body)
})

test('sign-up names each field that is wrong', async () => {
  const { status, body } = await post('/auth/register', {
    email: 'sam',
    password: 'short',
    displayName: ' ',
  })
  expect(status).toBe(422)
  expect(body.fields).toEqual({
    displayName: 'Fill this in.',
    email: 'Enter an e-mail address, like sam@example.com.',
    password: 'Use at least 8 characters.',
  })
})

test('an access token lasts 15 minutes, and not past sign-out', async () => {
  const { parent, child } = await makeFamily(server)
  await child.post('/auth/logout')
  expect((await child.send('GET', '/family')).status).toBe(401)
  await server.goTo(MONDAY, '10:14')
  expect((await parent.sendOnce('GET', '/family')).status).toBe(200)
  await server.goTo(MONDAY, '10:16')
  expect((await parent.sendOnce('GET', '/family')).status).toBe(401)
})

test('a refresh token works until its successor is used, and reuse then ends the sign-in', async () => {
  const first = (await makeParent(server)).signIn.refreshToken
  const second = (await refresh(first)).body.refreshToken
  expect(await refresh(first)).toMatchObject({ status: 200, body: { refreshToken: second } })
  const third = (await refresh(second)).body.refreshToken
  expect((await refresh(first)).status).toBe(401)
  expect((await refresh(third)).status).toBe(401)
})

test('a sign-in lapses after 90 idle days', async () => {
  const [used, idle] = [await makeParent(server), await makeParent(server)]
  await server.goTo('2027-04-03')
  const renewed = await refresh(used.signIn.refreshToken)
  await server.goTo('2027-04-05')
  expect((await refresh(renewed.body.refreshToken)).status).toBe(200)
  expect((await refresh(idle.signIn.refreshToken)).status).toBe(401)
})
