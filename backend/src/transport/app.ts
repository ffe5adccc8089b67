import { Hono } from 'hono'
import { notFound } from '../domain/refusal'
import type { Runtime } from '../service/context'
import { replyToError } from './error-map'
import { limitJsonBody } from './middleware/json-body'
import { limitRates } from './middleware/rate-limits'
import { visit } from './middleware/visit'
import type { ApiEnv } from './router'
import { routes } from './routes'

/** Answers everything under `/api`, and leaves other paths to the app that mounts it. */
export function createApi(runtime: Runtime): Hono<ApiEnv> {
  const api = new Hono<ApiEnv>()
  api.onError(replyToError)
  api.use('/api/*', visit(runtime), limitJsonBody(runtime.limits.jsonBodyBytes))
  if (runtime.limits.throttleRequests) limitRates(api, runtime)
  api.route('/api', routes)
  api.all('/api/*', notFound)
  return api
}
