import { HEARTBEAT_MS } from '@tidyjar/api'
import { createParser } from 'eventsource-parser'
import { openReply } from '@/shared/api/open-reply'
import { hasCode } from '@/shared/lib/error-text'

const FIRST_RETRY_MS = 250
const MAX_RETRY_MS = 15_000
const SILENCE_MS = 2.5 * HEARTBEAT_MS

/** Runs until the stream ends. A link that dies says nothing, so silence also ends it. */
async function readStream(link: AbortController, onEvent: (name?: string) => void): Promise<void> {
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => link.abort(), SILENCE_MS)
  let watchdog = watch()
  try {
    const { response } = await openReply('/events', { signal: link.signal })
    const reader = response.body?.getReader()
    const parser = createParser({ onEvent: ({ event }) => onEvent(event) })
    const decoder = new TextDecoder()
    for (let piece = await reader?.read(); piece?.value; piece = await reader?.read()) {
      clearTimeout(watchdog)
      watchdog = watch()
      parser.feed(decoder.decode(piece.value, { stream: true }))
    }
  } finally {
    clearTimeout(watchdog)
  }
}

/**
 * Calls `onStale` whenever what the app shows may be out of date, until the returned function is
 * called. `isBehind` says that changes may have been missed before this call.
 */
export function followEvents(onStale: () => void, isBehind: boolean): () => void {
  let link: AbortController
  let retry: ReturnType<typeof setTimeout> | undefined
  let delayMs = FIRST_RETRY_MS
  let isStopped = false

  function handleEvent(name?: string): void {
    delayMs = FIRST_RETRY_MS
    if (name === 'change' || isBehind) onStale()
  }

  // The server ends the stream with the sign-in. The next try then gets the 401 that signs us out.
  async function connect(): Promise<void> {
    link = new AbortController()
    await readStream(link, handleEvent).catch((error: unknown) => {
      // This parent is no longer in a family.
      if (hasCode(error, 'NOT_FOUND')) onStale()
    })
    if (isStopped) return
    isBehind = true
    // Spread out, so that a restarted server doesn't get all its devices back at once.
    retry = setTimeout(connect, delayMs * (0.5 + Math.random()))
    delayMs = Math.min(delayMs * 2, MAX_RETRY_MS)
  }

  void connect()
  return () => {
    isStopped = true
    clearTimeout(retry)
    link.abort()
  }
}
