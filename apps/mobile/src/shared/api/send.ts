import { ApiError } from '@tidyjar/api'
import { getLanguageTag, t } from '../i18n'
import { isFromServer, noteReached } from './connection'
import { noteServerTime } from './server-clock'

const TIMEOUT_MS = 15_000

export function unreachable(): ApiError {
  return new ApiError(0, { code: 'UNREACHABLE', message: t('common.errors.UNREACHABLE') })
}

/** On Android, `text()` of Expo's fetch never settles if the body fails or is aborted midway. */
function readBodyText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', reject)
    response.text().then(resolve, reject)
  })
}

/** One exchange with the server. A timeout, or an answer from something in between, is `unreachable`. */
export async function send(request: Request): Promise<Response> {
  const timeout = new AbortController()
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS)
  request.headers.set('accept-language', getLanguageTag())
  try {
    const response = await fetch(request, { signal: timeout.signal })
    const { status, headers } = response
    if (!isFromServer(response)) throw unreachable()
    noteServerTime(response)
    noteReached(true)
    // Read here, so that a reply that stalls halfway also times out.
    return new Response((await readBodyText(response, timeout.signal)) || null, { status, headers })
  } catch {
    noteReached(false)
    throw unreachable()
  } finally {
    clearTimeout(timer)
  }
}
