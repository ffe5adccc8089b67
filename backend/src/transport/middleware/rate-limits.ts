import { emailField } from '@tidyjar/api/inputs/fields'
import type { Context, Hono } from 'hono'
import { z } from 'zod'
import { ROUTE_LIMITS, type Outcome, type RateSubject } from '../../domain/rate-limits'
import { Refusal } from '../../domain/refusal'
import { authenticate } from '../../service/access'
import type { Runtime } from '../../service/context'
import { createFloodGate, createThrottle } from '../../service/throttle'
import { networkOf } from '../network'
import type { ApiEnv } from '../router'
import { bearerToken } from './guards'

const addressed = z.object({ email: emailField })

function callerNetwork(c: Context<ApiEnv>): string {
  return networkOf(
    c.env.incoming.socket.remoteAddress ?? '',
    c.req.header('x-forwarded-for') ?? '',
    c.var.visitor.runtime.limits.trustedProxies,
  )
}

async function identify(c: Context<ApiEnv>, subject: RateSubject): Promise<string> {
  if (subject === 'network') return callerNetwork(c)
  if (subject === 'email') {
    // The route itself refuses a body that holds no address.
    const body: unknown = await c.req.json().catch(() => undefined)
    return addressed.safeParse(body).data?.email ?? ''
  }
  const { actor } = await authenticate(c.var.visitor, bearerToken(c.req))
  return subject === 'account' ? actor.id : actor.sessionId
}

function outcomeOf({ error }: Context<ApiEnv>): Outcome | undefined {
  if (!error) return 'success'
  return error instanceof Refusal ? error.key : undefined
}

export function limitRates(api: Hono<ApiEnv>, runtime: Runtime): void {
  const floodGate = createFloodGate()
  api.use('/api/*', (c, next) => floodGate(c.var.visitor, callerNetwork(c)).then(next))

  for (const [method, path, limits] of ROUTE_LIMITS) {
    for (const name of limits) {
      const throttle = createThrottle(runtime, name)
      api.on(method, `/api${path}`, (c, next) =>
        throttle(
          c.var.visitor,
          (subject) => identify(c, subject),
          () => next().then(() => outcomeOf(c)),
        ),
      )
    }
  }
}
