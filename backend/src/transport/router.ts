import type { HttpBindings } from '@hono/node-server'
import { OpenAPIHono } from '@hono/zod-openapi'
import { notFound } from '../domain/refusal'
import type { Context } from '../service/context'

export interface ApiEnv {
  Bindings: HttpBindings
  /** `visitor` is the context before sign-in. A guard adds `caller`. */
  Variables: { visitor: Context }
}

export type Router = OpenAPIHono<ApiEnv>

export function createRouter(): Router {
  return new OpenAPIHono<ApiEnv>({
    defaultHook(result): void {
      if (result.success) return
      // A malformed id names nothing, just like an unknown one.
      if (result.target === 'param') notFound()
      throw result.error
    },
  })
}
