import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import type { Mailer } from '@tidyjar/backend/mail/mailer'
import { createSmtpMailer } from '@tidyjar/backend/mail/smtp-mailer'
import { createContext } from '@tidyjar/backend/service/context'
import { deliverMail, queueMail } from '@tidyjar/backend/service/mail'
import { after } from '@tidyjar/dates'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { makeTask } from '../support/chores'
import { makeChild, makeParent } from '../support/family'
import { submitWithPhoto } from '../support/media'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

let mailer: Mailer
let inbox: string[]
let isDown: boolean
let recipientError: Error | undefined

const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  // Its built-in certificate has expired.
  disabledCommands: ['STARTTLS'],
  onRcptTo: (_address, _session, done) => done(recipientError),
  async onData(stream, _session, done) {
    inbox.push(await text(stream))
    done()
  },
})
smtp.server.on('connection', (socket) => isDown && socket.destroy())

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  const { port } = smtp.server.address() as AddressInfo
  mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Tidyjar <hello@tidyjar.test>')
})
beforeEach(() => {
  inbox = []
  isDown = false
  recipientError = undefined
})
afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)))

const server = useServer({ mailer: { send: (mail) => mailer.send(mail) } })

const soon = (read: () => unknown) => expect.poll(read, { timeout: 15_000 })
const queue = () => server.sql('select attempts from queued_mail')

async function startFamily() {
  const parent = await makeParent(server)
  await parent.post('/family', { name: 'The Riveras', currency: 'USD', timeZone: ZONE })
  return parent
}

test('the consent code and a reminder arrive over SMTP, as plain text', async () => {
  const parent = await startFamily()
  await soon(() => inbox).toHaveLength(1)
  const body = inbox[0]!.slice(inbox[0]!.indexOf('\r\n\r\n')).replaceAll('=\r\n', '')
  await parent.post('/family/consent', { code: /\b\d{6}\b/.exec(body)![0] })
  const child = await makeChild(parent, 'Maya')
  await makeTask(parent, [child], { proofType: 'photo' })
  await submitWithPhoto(child)
  await server.goTo(MONDAY, '10:10')

  const reminder = () => inbox.find((mail) => mail.includes('https://tidyjar.test/review'))
  await soon(reminder).toBeDefined()
  expect(reminder()!.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Tidyjar <hello@tidyjar.test>',
      `To: ${parent.email}`,
      'Subject: 1 task is waiting for your review',
      'List-Unsubscribe: <https://tidyjar.test/settings>',
      'Content-Type: text/plain; charset=utf-8',
    ]),
  )
})

test('a mail server that is down fails no request and loses no mail', async () => {
  isDown = true
  await startFamily()
  await soon(queue).toEqual([{ attempts: 1 }])

  isDown = false
  recipientError = Object.assign(new Error('4.2.0 Try later'), { responseCode: 450 })
  await server.goTo(MONDAY, '10:02')
  await soon(queue).toEqual([{ attempts: 2 }])

  recipientError = undefined
  await server.goTo(MONDAY, '10:05')
  await soon(queue).toEqual([])
  expect(inbox).toHaveLength(1)
})

test('mail to an address that does not exist is not tried again', async () => {
  recipientError = Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 })
  await startFamily()
  await soon(queue).toEqual([])
  expect(inbox).toEqual([])
})

test('delivery to a mail server that times out frees its worker after a minute', async () => {
  // Ahead of the server's clock, so that the server's own worker leaves this mail alone.
  let now = new Date('2028-01-01')
  async function sendWithTimeout() {
    now = after(now, 15_000)
    throw new Error('timeout')
  }
  const clock = { now: () => now }
  const context = createContext({ ...server.runtime, clock, mailer: { send: sendWithTimeout } })
  const mail = { to: 'sam@tidyjar.test', subject: 'Hello', text: 'Hello' }
  for (let index = 0; index < 10; index++) await queueMail(context, mail, {})

  await deliverMail(context)
  expect(await server.sql('select from queued_mail where attempts > 0')).toHaveLength(4)
})
