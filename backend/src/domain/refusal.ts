import type { TextKey, TextValues } from '@tidyjar/i18n'

export type RefusalKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'missing'
  | 'conflict'
  | 'tooLarge'
  | 'outOfRange'
  | 'invalid'
  | 'throttled'
  | 'unavailable'

/** A text under some `errors` in the catalogue. Its last segment is the error's `code`. */
export type ErrorKey = Extract<TextKey, `${string}.errors.${string}`>

interface RefusalDetails {
  values?: TextValues
  /** The input that a form should point at. */
  field?: string
  lockedUntil?: Date
}

/** A request that we turn down on purpose. Thrown inside a transaction, it also undoes the work. */
export class Refusal extends Error {
  readonly kind: RefusalKind
  readonly key: ErrorKey
  readonly details: RefusalDetails

  constructor(kind: RefusalKind, key: ErrorKey, details: RefusalDetails = {}) {
    super(key)
    this.kind = kind
    this.key = key
    this.details = details
  }
}

export function notFound(): never {
  throw new Refusal('missing', 'common.errors.NOT_FOUND')
}
