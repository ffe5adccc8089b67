import { useEffect } from 'react'
import { signOutMember, useMember } from '@/entities/session'
import { unsentCount, watchQueue } from '@/entities/submission'
import { currentMember, deviceSignIns } from '@/shared/api/session'
import { secureStorage } from '@/shared/lib/secure-storage'

function endFinishedHandOvers(): Promise<void> {
  return secureStorage.exclusively('hand-over-cleanup', async () => {
    for (const { memberId, handOver } of deviceSignIns.get()) {
      const isActive = memberId === currentMember.get()?.memberId
      if (handOver && !isActive && unsentCount(memberId) === 0) await signOutMember(memberId)
    }
  })
}

/** Ends a hand-over's child session once it is inactive and its upload queue is empty. */
export function useHandOverCleanup(): void {
  const member = useMember()
  useEffect(() => watchQueue(() => void endFinishedHandOvers()), [member])
}
