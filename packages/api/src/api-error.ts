import type { components } from './schema'

type ErrorBody = components['schemas']['Error']

/** A call that did not succeed. Status 0 means that no answer came from the server. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly fields: Record<string, string>
  readonly lockedUntil: string | undefined

  constructor(status: number, body: ErrorBody) {
    super(body.message)
    this.status = status
    this.code = body.code
    this.fields = body.fields ?? {}
    this.lockedUntil = body.lockedUntil
  }

  /** Whether the same call may succeed later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500
  }
}
