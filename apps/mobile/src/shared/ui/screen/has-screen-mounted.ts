import { createStore } from '../../lib/store'

/** Becomes true when the first `Screen` after launch has mounted. */
export const hasScreenMounted = createStore(false)
