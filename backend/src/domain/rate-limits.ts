import type { ErrorKey } from './refusal'

/** How long a mailed code for a password or a new address works. */
export const ACCOUNT_CODE_MINUTES = 30

/** For all calls from one network. Each server counts these in its own memory. */
export const CALLS_PER_MINUTE = 3000

/** `email` is the address in the request's body, and `signIn` is one session of an account. */
export type RateSubject = 'network' | 'email' | 'account' | 'signIn'
export type Outcome = 'success' | ErrorKey

export interface RateLimit {
  calls: number
  minutes: number
  per: RateSubject[]
  /** Calls that end in any other way are free. */
  counts: Outcome[]
}

// No limit on wrong tries is per e-mail address alone, or a stranger could lock its owner out.
export const RATE_LIMITS = {
  signIn: {
    calls: 10,
    minutes: 15,
    per: ['network', 'email'],
    counts: ['auth.errors.INVALID_CREDENTIALS'],
  },
  resetCode: {
    calls: 5,
    minutes: 15,
    per: ['network', 'email'],
    counts: ['account.errors.INVALID_RESET_CODE'],
  },
  anyAccount: {
    calls: 100,
    minutes: 15,
    per: ['network'],
    counts: ['auth.errors.INVALID_CREDENTIALS', 'account.errors.INVALID_RESET_CODE'],
  },
  signUp: {
    calls: 20,
    minutes: 60,
    per: ['network'],
    counts: ['success', 'auth.errors.EMAIL_TAKEN'],
  },
  join: {
    calls: 30,
    minutes: 15,
    per: ['network'],
    counts: ['auth.errors.INVALID_CODE', 'auth.errors.CODE_EXPIRED', 'auth.errors.INVALID_PIN'],
  },
  code: {
    calls: 15,
    minutes: 60,
    per: ['account'],
    counts: [
      'coParent.errors.INVALID_INVITE',
      'privacy.errors.INVALID_CONSENT_CODE',
      'account.errors.INVALID_EMAIL_CODE',
    ],
  },
  password: { calls: 5, minutes: 15, per: ['signIn'], counts: ['auth.errors.WRONG_PASSWORD'] },
  accountMail: {
    calls: 15,
    minutes: 60,
    per: ['account'],
    counts: ['success', 'account.errors.EMAIL_IN_USE'],
  },
  networkMail: { calls: 60, minutes: 60, per: ['network'], counts: ['success'] },
  resetRequest: { calls: 3, minutes: 30, per: ['network', 'email'], counts: ['success'] },
  // When strangers use this one up, the last code that they caused works until it is lifted.
  resetMail: { calls: 10, minutes: ACCOUNT_CODE_MINUTES, per: ['email'], counts: ['success'] },
  export: { calls: 10, minutes: 60, per: ['account'], counts: ['success'] },
} satisfies Record<string, RateLimit>

export type RateLimitName = keyof typeof RATE_LIMITS

const SENDING: RateLimitName[] = ['accountMail', 'networkMail']

/** Routes that name the same limit share its count. */
export const ROUTE_LIMITS: [method: string, path: string, limits: RateLimitName[]][] = [
  ['POST', '/auth/register', ['signUp']],
  ['POST', '/auth/login', ['anyAccount', 'signIn']],
  ['POST', '/auth/join', ['join']],
  ['POST', '/auth/forgot-password', ['networkMail', 'resetRequest', 'resetMail']],
  ['POST', '/auth/reset-password', ['anyAccount', 'resetCode']],
  ['PUT', '/me/password', ['password', ...SENDING]],
  ['PUT', '/me/email', ['password', ...SENDING]],
  ['PUT', '/me/email/confirmation', ['code']],
  ['DELETE', '/me', ['password']],
  ['POST', '/family', SENDING],
  ['DELETE', '/family', ['password']],
  ['GET', '/family/export', ['export']],
  ['POST', '/family/consent', ['code']],
  ['POST', '/family/consent/resend', SENDING],
  ['POST', '/family/invites', SENDING],
  ['POST', '/family/invites/accept', ['code']],
  ['POST', '/children/:id/join-code/send', SENDING],
]
