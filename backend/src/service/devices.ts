import { notFound } from '../domain/refusal'
import type { Page } from '../repository/paging'
import {
  deleteSession,
  findDeviceSessionId,
  listDevices,
  type Device,
} from '../repository/sessions'
import { checkChildVisible, type ParentContext } from './access'
import { changeFamily, recordActivity, touchChild } from './transaction'

export async function viewDevices(context: ParentContext, childId: string): Promise<Page<Device>> {
  await checkChildVisible(context, childId)
  return { items: await listDevices(context, childId), nextCursor: null }
}

export function signOutDevice(
  context: ParentContext,
  childId: string,
  deviceId: string,
): Promise<void> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    await deleteSession(
      change,
      (await findDeviceSessionId(change, childId, deviceId)) ?? notFound(),
    )
    await recordActivity(change, { kind: 'deviceSignedOut', childId })
  })
}
