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

export function setJars(parent: Client, child: Client, savePercent = 50, givePercent = 10) {
  return parent.put(`/children/${child.id}/jars`, { savePercent, givePercent })
}

/** Spend, Save and Give, in that order. */
export async function getJars(child: Client) {
  const { jars } = (await child.get('/family')).children[0]
  return jars && [jars.spendCents, jars.saveCents, jars.giveCents]
}

/** Enables the jars and credits each one by an adjustment. */
export async function fillJars(parent: Client, child: Client, amounts: Record<string, number>) {
  await setJars(parent, child)
  for (const [jar, amountCents] of Object.entries(amounts))
    await parent.post('/adjustments', { childId: child.id, amountCents, note: 'Birthday', jar })
}

export const INTEREST = { rateBasisPoints: 1000, capCents: 500, enabled: true }

/** 10% a month up to 5.00, unless `fields` says otherwise. */
export function setInterest(parent: Client, child: Client, fields: Record<string, unknown> = {}) {
  return parent.put(`/children/${child.id}/interest`, { ...INTEREST, ...fields })
}

export const GOAL = { name: 'Bike helmet', icon: 'bicycle', priceCents: 4000 }

export function addGoal(child: Client, fields: Record<string, unknown> = {}) {
  return child.post(`/children/${child.id}/goals`, { ...GOAL, ...fields })
}

export function getMoneySummary(child: Client) {
  return child.get(`/children/${child.id}/money`)
}

/** Sends a cash payout, and returns the reply whatever its status. */
export function sendPayout(parent: Client, child: Client, amountCents: number, fields = {}) {
  return postKeyed(parent, '/payouts', {
    childId: child.id,
    amountCents,
    method: 'cash',
    ...fields,
  })
}
