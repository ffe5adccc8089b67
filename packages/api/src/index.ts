export { ApiError } from './api-error'
export { connect, dataOf, type Schemas, type TidyjarClient } from './client'
export { isUnclaimed } from './claims'
export { FAILURES_PER_LOCK, HEARTBEAT_MS, LOCK_MINUTES, PIN_LENGTH } from './constants'
