import type { PaymentHandles } from '@tidyjar/api/inputs/payment-handles'
import { findHandles, saveHandles } from '../repository/payment-handles'
import { checkChildVisible, type ParentContext } from './access'
import { changeFamily, recordActivity, touchChild } from './transaction'

export async function viewHandles(
  context: ParentContext,
  childId: string,
): Promise<PaymentHandles> {
  await checkChildVisible(context, childId)
  return findHandles(context, childId)
}

export function changeHandles(
  context: ParentContext,
  childId: string,
  patch: Partial<PaymentHandles>,
): Promise<PaymentHandles> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    const handles = { ...(await findHandles(change, childId)), ...patch }
    await saveHandles(change, childId, handles)
    await recordActivity(change, { kind: 'childChanged', childId })
    return handles
  })
}
