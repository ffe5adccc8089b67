import { randomUUID } from 'node:crypto'
import { STATIC_RESPONSES } from './fake-family'
import { CHILD_ID, createFakeSignIn, refusal } from './fake-sign-in'

type Answer = { status: number; body: unknown }

/** The part of the API that the tested screens call, in memory. It answers the global `fetch`. */
export function startFakeServer() {
  const signIn = createFakeSignIn()
  /** The uploaded files, by proof id. */
  const media = new Map<string, string>()
  const occurrences: any[] = []
  const answersByKey = new Map<string | null, Answer>()
  const mishaps: { ending: string; answer: () => Promise<Answer | Response | void> }[] = []

  function route(path: string, body: any, memberId: string): Answer {
    if (path in STATIC_RESPONSES) return { status: 200, body: STATIC_RESPONSES[path] }
    if (path === '/auth/profile') return signIn.getProfile()
    if (path === '/auth/pin') return signIn.verifyPin(body)
    if (path === `/children/${CHILD_ID}/occurrences`)
      return { status: 200, body: { items: occurrences, nextCursor: null } }
    if (path === '/proofs') {
      const id = randomUUID()
      media.set(id, body.file)
      return { status: 201, body: { id } }
    }
    const occurrence = occurrences.find(({ id }) => path.startsWith(`/occurrences/${id}`))
    if (!occurrence) return refusal(404, 'NOT_FOUND')
    if (body.proofId && !media.has(body.proofId)) return refusal(404, 'PROOF_GONE')
    if (path.endsWith('/submit'))
      Object.assign(occurrence, body, {
        status: 'submitted',
        submittedBy: memberId,
        submittedAt: new Date().toISOString(),
      })
    return { status: 200, body: occurrence }
  }

  function handle(path: string, headers: Headers, body: any): Answer {
    if (path === '/auth/join') return signIn.join(body)
    if (path === '/auth/refresh') return signIn.refresh(body)
    const memberId = signIn.getMemberId(headers)
    if (!memberId) return refusal(401, 'UNAUTHENTICATED')
    const key = headers.get('idempotency-key')
    const answer = answersByKey.get(key) ?? route(path, body, memberId)
    if (key && answer.status < 300) answersByKey.set(key, answer)
    return answer
  }

  const server = {
    signIn,
    media,
    isReachable: true,
    /** Runs before the next call to a path with this ending, and may answer in the server's place. */
    once: (ending: string, answer: (typeof mishaps)[number]['answer']) =>
      mishaps.push({ ending, answer }),
    addOccurrence(fields = {}) {
      const task = {
        title: 'Make your bed',
        icon: 'bed',
        dueTime: null,
        availableFrom: '2027-01-04',
        expiresAt: '2027-01-05T05:00:00Z',
        notes: '',
        checklist: [],
        rewardCents: 200,
        proofType: 'photo',
      }
      const state = { id: randomUUID(), dueDate: '2027-01-04', status: 'todo', submittedAt: null }
      return occurrences[occurrences.push({ ...task, ...state, ...fields }) - 1]
    },
  }

  global.fetch = (async (request: Request) => {
    if (!server.isReachable) throw new TypeError('Network request failed')
    const path = new URL(request.url).pathname.replace('/api', '')
    const index = mishaps.findIndex(({ ending }) => path.endsWith(ending))
    const answer =
      (index >= 0 && (await mishaps.splice(index, 1)[0]!.answer())) ||
      handle(path, request.headers, JSON.parse((await request.text()) || '{}'))
    if (answer instanceof Response) return answer
    const headers = { 'server-time': new Date().toISOString() }
    return new Response(JSON.stringify(answer.body), { status: answer.status, headers })
  }) as typeof fetch
  return server
}
