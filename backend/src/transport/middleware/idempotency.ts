import { idField } from '@tidyjar/api/inputs/fields'
import type { HonoRequest } from 'hono'
import { configure } from 'safe-stable-stringify'
import { Refusal } from '../../domain/refusal'
import type { Context } from '../../service/context'
import { isUpload } from './json-body'

/** Sorts keys, so that the same JSON in another order or spacing is the same content. */
const stringifyCanonically = configure({ maximumDepth: 10 })

export async function readKeyedRequest(
  request: HonoRequest,
  memberId: string,
): Promise<Context['request']> {
  const header = request.header('idempotency-key')
  if (header === undefined) return undefined
  const idempotencyKey = idField.safeParse(header).data
  if (!idempotencyKey) throw new Refusal('invalid', 'common.errors.INVALID_IDEMPOTENCY_KEY')
  // An upload is streamed, so its use case adds the file's hash to the content.
  // The route's validator refuses a body that is not JSON.
  const body: unknown = isUpload(request) ? null : await request.json().catch(() => null)
  return { memberId, idempotencyKey, content: `${request.path} ${stringifyCanonically(body)}` }
}
