import type { IncomingMessage } from 'node:http'
import { issueText } from '@tidyjar/api/inputs/issues'
import { translator, type Translate } from '@tidyjar/i18n'
import type { Context } from 'hono'
import { HTTPException } from 'hono/http-exception'
import type { ContentfulStatusCode } from 'hono/utils/http-status'
import { z, ZodError } from 'zod'
import { Refusal, type RefusalKind } from '../domain/refusal'
import type { ApiEnv } from './router'

export const errorReply = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    lockedUntil: z.iso.datetime().optional(),
  })
  .meta({ id: 'Error' })

type ErrorReply = z.infer<typeof errorReply>

const STATUS: Record<RefusalKind, ContentfulStatusCode> = {
  unauthenticated: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  tooLarge: 413,
  outOfRange: 416,
  invalid: 422,
  throttled: 429,
  unavailable: 503,
}

function describeRefusal({ key, details }: Refusal, t: Translate): ErrorReply {
  const message = t(key, details.values)
  return {
    code: key.slice(key.lastIndexOf('.') + 1),
    message,
    fields: details.field ? { [details.field]: message } : undefined,
    lockedUntil: details.lockedUntil?.toISOString(),
  }
}

function describeIssues({ issues }: ZodError, t: Translate): ErrorReply {
  const fields: Record<string, string> = {}
  for (const issue of issues) fields[String(issue.path[0] ?? 'body')] ??= issueText(issue, t)
  const message = Object.entries(fields)
    .map(([field, problem]) => t('common.errors.INVALID_INPUT', { field, problem }))
    .join(' ')
  return { code: 'INVALID_INPUT', message, fields }
}

function isMalformedBody(error: Error, request: IncomingMessage): boolean {
  // Hono's validator throws these for a body that is not JSON.
  if (error instanceof HTTPException) return error.status < 500
  // Reading a body fails when its client disconnects partway.
  return request.destroyed && !request.complete
}

/** The one place where an error becomes a reply. */
export function replyToError(error: Error, c: Context<ApiEnv>): Response {
  const { language, runtime, now } = c.var.visitor
  const t = translator(language)
  if (error instanceof ZodError) return c.json(describeIssues(error, t), STATUS.invalid)

  const refusal = isMalformedBody(error, c.env.incoming)
    ? new Refusal('invalid', 'common.errors.MALFORMED_BODY')
    : error
  if (refusal instanceof Refusal) {
    const { lockedUntil } = refusal.details
    if (lockedUntil)
      c.header('Retry-After', String(Math.ceil((lockedUntil.getTime() - now.getTime()) / 1000)))
    return c.json(describeRefusal(refusal, t), STATUS[refusal.kind])
  }
  runtime.logger.error({ err: error }, 'request failed')
  return c.json({ code: 'INTERNAL', message: t('common.errors.INTERNAL') }, 500)
}
