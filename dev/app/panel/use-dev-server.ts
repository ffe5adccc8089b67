import { useEffect, useState } from 'react'
import { queryClient } from '@/shared/api/query-client'
import { clockDifferenceMs } from '@/shared/api/server-clock'
import { updateSignIn, type SignIn } from '@/shared/api/session'
import { SERVER_URL } from '@/shared/config/server-url'

const POLL_MS = 1000

export interface DevState {
  now: string
  members: { id: string; name: string; role: SignIn['role'] }[]
  mail: { to: string; subject: string; text: string }[]
}

async function call<Reply>(path: string, body?: object): Promise<Reply> {
  const response = await fetch(
    `${SERVER_URL}/dev${path}`,
    body && { method: 'POST', body: JSON.stringify(body) },
  )
  if (!response.ok) throw new Error(`${path} answered ${response.status}`)
  return (await response.json()) as Reply
}

async function readState(): Promise<DevState> {
  const [clock, members, outbox] = await Promise.all([
    call<{ now: string }>('/clock'),
    call<{ items: DevState['members'] }>('/members'),
    call<{ items: DevState['mail'] }>('/outbox'),
  ])
  return { now: clock.now, members: members.items, mail: outbox.items }
}

/** Null while the dev server doesn't answer. */
export function useDevState(): DevState | null {
  const [state, setState] = useState<DevState | null>(null)
  useEffect(() => {
    const poll = (): void => void readState().then(setState, () => setState(null))
    const timer = setInterval(poll, POLL_MS)
    poll()
    return () => clearInterval(timer)
  }, [])
  return state
}

export async function signInAs(memberId: string): Promise<void> {
  await updateSignIn(() => call<SignIn>(`/members/${memberId}/sign-in`, {}))
}

export async function advanceClock(ms: number): Promise<void> {
  const before = await call<{ now: string }>('/clock')
  const { now } = await call<{ now: string }>('/clock', {
    now: new Date(Date.parse(before.now) + ms),
  })
  clockDifferenceMs.set(Date.parse(now) - Date.now())
  await queryClient.invalidateQueries()
}
