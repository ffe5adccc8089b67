import { instantField } from '@tidyjar/api/inputs/fields'
import { createContext } from '@tidyjar/backend/service/context'
import { deliverMail } from '@tidyjar/backend/service/mail'
import { Hono } from 'hono'
import { z } from 'zod'
import { listDemoMembers, signInDemoMember } from '../demo/logins'
import type { DevTools } from './dev-server'

export function createDevRoutes(
  { runtime, outbox, moveClock }: DevTools,
  saveClock: () => Promise<void>,
): Hono {
  return new Hono()
    .get('/clock', (c) => c.json({ now: runtime.clock.now() }))
    .post('/clock', async (c) => {
      const input = z.object({ now: instantField }).safeParse(await c.req.json().catch(() => null))
      if (!input.success)
        return c.json(
          { code: 'INVALID_INPUT', message: 'Send { "now": "2027-01-31T18:30:00Z" }.' },
          422,
        )
      await moveClock(input.data.now)
      await saveClock()
      return c.json({ now: runtime.clock.now() })
    })
    .get('/outbox', async (c) => {
      // A script reads the outbox right after the call that queued a mail, before the worker runs.
      await deliverMail(createContext(runtime))
      return c.json({ items: outbox.items })
    })
    .get('/members', async (c) => c.json({ items: await listDemoMembers(runtime) }))
    .post('/members/:id/sign-in', async (c) => {
      const signIn = await signInDemoMember(runtime, c.req.param('id'))
      return signIn
        ? c.json(signIn)
        : c.json({ code: 'NOT_FOUND', message: 'Not a member of the demo family.' }, 404)
    })
}
