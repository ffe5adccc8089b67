import { useState } from 'react'
import { useRenewJoinCode, type Child, type JoinCode } from '@/entities/child'
import { showError } from '@/shared/ui/toast'

interface ShownCode {
  joinCode: JoinCode | undefined
  isUsed: boolean
  isRenewing: boolean
  renew: () => void
}

/** The server keeps only a code's hash, so a code is known only to the screen that made it. */
export function useJoinCode(child: Child, firstCode?: JoinCode): ShownCode {
  const renewal = useRenewJoinCode()
  const [made, setMade] = useState({
    joinCode: firstCode,
    deviceIds: child.deviceIds,
    isUsed: false,
  })
  if (made.joinCode && child.deviceIds.some((id) => !made.deviceIds.includes(id)))
    setMade({ ...made, joinCode: undefined, isUsed: true })
  return {
    joinCode: made.joinCode,
    isUsed: made.isUsed,
    isRenewing: renewal.isPending,
    renew: () =>
      renewal.mutate(child.id, {
        onSuccess: (joinCode) => setMade({ joinCode, deviceIds: child.deviceIds, isUsed: false }),
        onError: showError,
      }),
  }
}
