import type { PaymentHandles } from '@tidyjar/api/inputs/payment-handles'
import { and, eq } from 'drizzle-orm'
import { paymentHandles } from './schema/payment-handles'
import { openText, sealText, type FamilyStore } from './store'

export async function findHandles(store: FamilyStore, childId: string): Promise<PaymentHandles> {
  const [row] = await store.db
    .select()
    .from(paymentHandles)
    .where(and(eq(paymentHandles.familyId, store.familyId), eq(paymentHandles.childId, childId)))
  return row
    ? (JSON.parse(openText(store, row.handles)) as PaymentHandles)
    : { venmo: '', zelle: '', googlepay: '' }
}

export async function saveHandles(
  store: FamilyStore,
  childId: string,
  plain: PaymentHandles,
): Promise<void> {
  const handles = sealText(store, JSON.stringify(plain))
  await store.db
    .insert(paymentHandles)
    .values({ familyId: store.familyId, childId, handles })
    .onConflictDoUpdate({
      target: paymentHandles.childId,
      set: { handles },
      setWhere: eq(paymentHandles.familyId, store.familyId),
    })
}
