import type { Schemas } from '@tidyjar/api'
import { secureStorage } from '../lib/secure-storage'
import { createStore } from '../lib/store'

const NAME = 'sign-in'

export type SignIn = Schemas['SignIn']
export type Member = Pick<SignIn, 'role' | 'memberId'>

/** Who is signed in. It doesn't change when the tokens are renewed. */
export const currentMember = createStore<Member | null>(null)

let current: SignIn | null = null

function adopt(signIn: SignIn | null): void {
  current = signIn
  if (signIn?.memberId === currentMember.get()?.memberId) return
  currentMember.set(signIn && { role: signIn.role, memberId: signIn.memberId })
}

async function readStored(): Promise<SignIn | null> {
  return JSON.parse((await secureStorage.read(NAME)) ?? 'null') as SignIn | null
}

export function currentSignIn(): SignIn | null {
  return current
}

export async function restoreSignIn(): Promise<void> {
  secureStorage.onOutsideWrite?.((name) => {
    if (name === NAME) void readStored().then(adopt)
  })
  adopt(await readStored())
}

/** A browser's tabs share one sign-in, so each change starts from the stored one, under a lock. */
export function updateSignIn(
  update: (stored: SignIn | null) => Promise<SignIn | null> | SignIn | null,
): Promise<void> {
  return secureStorage.exclusively(NAME, async () => {
    const stored = await readStored()
    const next = await update(stored)
    if (next !== stored) await secureStorage.write(NAME, next && JSON.stringify(next))
    adopt(next)
  })
}
