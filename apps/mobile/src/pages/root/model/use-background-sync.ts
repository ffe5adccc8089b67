import { MINUTE_MS } from '@tidyjar/dates'
import { useMember, useProfilePolling } from '@/entities/session'
import { useUploadQueue } from '@/entities/submission'
import { useHandOverCleanup } from '@/features/hand-over'
import { deviceMemberIds } from '@/shared/api/session'
import { useStore } from '@/shared/lib/store'

/** The work that runs for every child on the device, whoever is active. */
export function useBackgroundSync(): void {
  const activeId = useMember()?.memberId
  const inactiveIds = useStore(deviceMemberIds).filter((memberId) => memberId !== activeId)
  useProfilePolling(inactiveIds, MINUTE_MS)
  useUploadQueue()
  useHandOverCleanup()
}
