import { expect, test } from 'vitest'
import { Client } from '../support/client'
import { makeFamily, makeParent, PASSWORD } from '../support/family'
import { familyWithStory } from '../support/streaks'
import { useServer } from '../support/use-server'

const SPANISH = { 'accept-language': 'es-MX,es;q=0.9,en;q=0.8' }

const server = useServer()

async function requestResetMail(email: string) {
  await new Client(server.url).post('/auth/forgot-password', { email })
  return server.outbox.waitFor(email, /Your reset code|Tu código de recuperación/)
}

async function getFirstItem(client: Client, path: string, headers = {}) {
  return (await client.send('GET', path, undefined, headers)).body.items[0]
}

test('mail is in the language of the sign-up', async () => {
  const account = { email: 'ana@tidyjar.test', password: PASSWORD, displayName: 'Ana' }
  await new Client(server.url).send('POST', '/auth/register', account, SPANISH)
  expect(await requestResetMail(account.email)).toBe('Tu código de recuperación')
})

test('mail follows the language of the latest sign-in', async () => {
  const { email } = await makeParent(server)
  await new Client(server.url).send('POST', '/auth/login', { email, password: PASSWORD }, SPANISH)
  expect(await requestResetMail(email)).toBe('Tu código de recuperación')
})

test('mail follows the language that the parent sets', async () => {
  const parent = await makeParent(server)
  await parent.put('/me/language', { language: 'es' })
  expect(await requestResetMail(parent.email)).toBe('Tu código de recuperación')
})

test("a validation error is in the caller's language", async () => {
  const parent = await makeParent(server)
  const reply = await parent.send('PUT', '/me/language', { language: 'fr' }, SPANISH)
  expect(reply.body.message).toBe('language: Usa una de estas opciones: en, es.')
})

test("an amount in an error is formatted for the caller's region", async () => {
  const { child } = await makeFamily(server, { currency: 'MXN' })
  const reply = await child.send('POST', '/payout-requests', { amountCents: 100 }, SPANISH)
  expect(reply.body.message).toBe('Tienes $0.00, así que no puedes pedir tanto.')
})

test("a bonus is named in each reader's language", async () => {
  const { parent, child } = await familyWithStory(server, 'A', { days: 1 })
  const ledgerPath = `/children/${child.id}/ledger`
  expect((await getFirstItem(child, ledgerPath)).note).toBe('1-day streak')
  expect((await getFirstItem(child, ledgerPath, SPANISH)).note).toBe('Racha de 1 día')
  expect((await getFirstItem(parent, '/activity', SPANISH)).subject).toBe('Racha de 1 día')
})

test("a jar split that was set in English is listed in the reader's language", async () => {
  const { parent, child } = await makeFamily(server)
  await parent.put(`/children/${child.id}/jars`, { savePercent: 50, givePercent: 10 })
  const { subject } = await getFirstItem(parent, '/activity', SPANISH)
  expect(subject).toBe('Gastar 40% · Ahorrar 50% · Donar 10%')
})
