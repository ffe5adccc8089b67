import { ApiError } from '@tidyjar/api'
import { fetch } from 'expo/fetch'
import { SERVER_URL } from '../config/server-url'
import { getLanguageTag, t } from '../i18n'
import { withAccessToken } from './access-token'
import { unreachable } from './send'

export interface OpenReply {
  response: Awaited<ReturnType<typeof fetch>>
  /** The request that succeeded, for a native player to repeat. */
  source: { uri: string; headers: Record<string, string> }
}

/** A signed-in read whose body is left unread: media and live events, which are not JSON. */
export async function openReply(
  path: string,
  init: { method?: 'HEAD'; signal: AbortSignal },
): Promise<OpenReply> {
  const uri = `${SERVER_URL}/api${path}`
  const { status, ...reply } = await withAccessToken(async (authorization) => {
    const headers = { ...authorization, 'accept-language': getLanguageTag() }
    const response = await fetch(uri, { ...init, headers }).catch(() =>
      Promise.reject(unreachable()),
    )
    return { status: response.status, response, source: { uri, headers } }
  })
  if (reply.response.ok) return reply
  const code = status === 404 ? 'NOT_FOUND' : 'INTERNAL'
  throw new ApiError(status, { code, message: t(`common.errors.${code}`) })
}
