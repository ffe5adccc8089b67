import { currentMember } from '@/shared/api/session'
import { createStore } from '@/shared/lib/store'

/** Carries the address from Sign in to the reset screen. In a URL it would stay in the history. */
export const typedEmail = createStore('')

currentMember.subscribe(() => typedEmail.set(''))
