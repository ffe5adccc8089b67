import type { PayoutInput } from '@tidyjar/api/inputs/ledger'
import { currentMember } from '@/shared/api/session'
import { secureStorage } from '@/shared/lib/secure-storage'
import { createStore } from '@/shared/lib/store'
import type { AppMethod } from './payment-apps'

export type LinkTrouble = 'missing' | 'blocked' | undefined

/** A payment that was started in another app, and is written only if the parent confirms it. */
export interface PayoutQuestion extends Pick<PayoutInput, 'jar' | 'goalId' | 'requestId'> {
  /** The payout's `Idempotency-Key`, so that answering twice writes it once. */
  key: string
  childId: string
  amountCents: number
  method: AppMethod
  advance: boolean
  handle: string
}

/** The signed-in parent's unanswered question. */
export const openQuestion = createStore<PayoutQuestion | null>(null)

/** An open payout sheet shows the question itself, so that the answer also closes the sheet. */
export const isSheetOpen = createStore(false)

/** The key of a question that was put off until the next start or the next payout. */
export const postponedKey = createStore<string | null>(null)

function storageName(): string {
  return `payout-question.${currentMember.get()?.memberId}`
}

/** `handle` stays in memory only, because the stored question outlives a sign-out. */
export async function keepQuestion(question: PayoutQuestion | null): Promise<void> {
  await secureStorage.write(storageName(), question && JSON.stringify({ ...question, handle: '' }))
  openQuestion.set(question)
}

export async function restoreQuestion(): Promise<void> {
  const name = storageName()
  const saved = await secureStorage.read(name)
  if (name === storageName()) openQuestion.set(JSON.parse(saved ?? 'null') as PayoutQuestion | null)
}

currentMember.subscribe(() => openQuestion.set(null))
secureStorage.onOutsideWrite?.((name) => {
  if (name === storageName()) void restoreQuestion()
})
