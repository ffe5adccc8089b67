import { randomUUID } from 'expo-crypto'
import { createStore } from '@/shared/lib/store'
import { openLink } from './open-link'
import { PAYMENT_APPS } from './payment-apps'
import { keepQuestion, type LinkTrouble, type PayoutQuestion } from './payout-question'

/** Why the payment app last failed to open, if it did. */
export const linkTrouble = createStore<LinkTrouble>(undefined)

export async function openPaymentApp(question: PayoutQuestion, currency: string): Promise<void> {
  linkTrouble.set(await openLink(PAYMENT_APPS[question.method].link({ ...question, currency })))
}

/** The question is saved first, because a phone may close this app while the other one is open. */
export async function startPayment(
  payment: Omit<PayoutQuestion, 'key'>,
  currency: string,
): Promise<void> {
  const question = { ...payment, key: randomUUID() }
  linkTrouble.set(undefined)
  await keepQuestion(question)
  await openPaymentApp(question, currency)
}
