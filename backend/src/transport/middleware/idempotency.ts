import { idField } from '@tidyjar/api/inputs/fields'
import type { HonoRequest } from 'hono'
import { Refusal } from '../../domain/refusal'
import type { Context } from '../../service/context'
import { isUpload } from './json-body'

export async function keyedRequest(
  request: HonoRequest,
  memberId: string,
): Promise<Context['request']> {
  const header = request.header('idempotency-key')
  if (header === undefined) return undefined
  const idempotencyKey = idField.safeParse(header).data
  if (!idempotencyKey) throw new Refusal('invalid', 'common.errors.INVALID_IDEMPOTENCY_KEY')
  // An upload is streamed, so its use case adds the file's hash to the content.
  const body = isUpload(request) ? '' : await request.text()
  return { memberId, idempotencyKey, content: `${request.path} ${body}` }
}
