import type { Client } from './client'

/** Gives the reply whatever its status. */
export function postKeyed(parent: Client, path: string, body: unknown, key = crypto.randomUUID()) {
  return parent.send('POST', path, body, { 'idempotency-key': key })
}

export function giveMoney(parent: Client, child: Client, amountCents: number, note = 'Birthday') {
  return parent.post('/adjustments', { childId: child.id, amountCents, note })
}

export const MONDAY_ALLOWANCE = { amountCents: 500, frequency: 'weekly', weekday: 1, enabled: true }

/** 5.00 each Monday, unless `fields` says otherwise. */
export function setAllowance(parent: Client, child: Client, fields: Record<string, unknown> = {}) {
  return parent.put(`/children/${child.id}/allowance`, { ...MONDAY_ALLOWANCE, ...fields })
}
