// Separate from `inputs`, so that the app's first screen can import them without Zod.

export const PIN_LENGTH = 4
export const FAILURES_PER_LOCK = 5
export const LOCK_MINUTES = 15

/** The maximum interval between two messages of a working event stream. */
export const HEARTBEAT_MS = 20_000
