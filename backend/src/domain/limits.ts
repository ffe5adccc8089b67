import { amountText, limitCentsOf } from '@tidyjar/money'
import { Refusal } from './refusal'

export interface Limits {
  /** Whether request rates are limited. The lockouts on codes and PINs apply either way. */
  throttleRequests: boolean
  /** How many proxies in front of the server add to `X-Forwarded-For`. With 0 it is ignored. */
  trustedProxies: number
  jsonBodyBytes: number
  childrenPerFamily: number
  /** Archived tasks don't count. */
  tasksPerFamily: number
  mediaBytesPerFamily: number
}

export const DEFAULT_LIMITS: Limits = {
  throttleRequests: true,
  trustedProxies: 0,
  jsonBodyBytes: 64 * 1024,
  childrenPerFamily: 30,
  tasksPerFamily: 1000,
  mediaBytesPerFamily: 20 * 1024 ** 3,
}

/** A route's schema can't check this limit, since it depends on the family's currency. */
export function checkAmount(cents: number, currency: string, locale: string, field: string): void {
  const limitCents = limitCentsOf(currency)
  if (Math.abs(cents) <= limitCents) return
  const values = { limit: amountText(limitCents, currency, locale) }
  throw new Refusal('invalid', 'common.errors.AMOUNT_TOO_LARGE', { field, values })
}
