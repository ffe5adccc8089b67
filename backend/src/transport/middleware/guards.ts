import type { HonoRequest, MiddlewareHandler } from 'hono'
import { createMiddleware } from 'hono/factory'
import {
  asAccount,
  asChild,
  asMember,
  asParent,
  authenticate,
  type SignedInContext,
} from '../../service/access'
import type { ApiEnv } from '../router'
import { readKeyedRequest } from './idempotency'

type CallerEnv<Caller> = ApiEnv & { Variables: { caller: Caller } }

interface Guard<Caller> {
  security: { bearer: string[] }[]
  /** Published in the OpenAPI file, from which a test checks every route's access. */
  'x-access': string
  middleware: MiddlewareHandler<CallerEnv<Caller>>
}

export function bearerToken(request: HonoRequest): string {
  return /^bearer +(.+)/i.exec(request.header('authorization') ?? '')?.[1] ?? ''
}

/** Spread into a route. It runs before validation, and gives the handler `c.var.caller`. */
function guard<Caller>(access: string, admit: (context: SignedInContext) => Caller): Guard<Caller> {
  return {
    security: [{ bearer: [] }],
    'x-access': access,
    middleware: createMiddleware<CallerEnv<Caller>>(async (c, next) => {
      const context = await authenticate(c.var.visitor, bearerToken(c.req))
      if (c.req.method === 'POST') context.request = await readKeyedRequest(c.req, context.actor.id)
      c.set('caller', admit(context))
      await next()
    }),
  }
}

export const forSignedIn = guard('signed-in', (context) => context)
export const forAccounts = guard('account', asAccount)
export const forMembers = guard('member', (context) => asMember(context))
export const forParents = guard('parent', asParent)
export const forChildren = guard('child', asChild)
