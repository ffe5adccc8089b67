import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'
import type { PayoutRequest } from '@/entities/savings'

export type PendingRequest = PayoutRequest & { child: Child }

/** Oldest first. They are part of the family query, so this makes no API call. */
export function usePendingRequests(): PendingRequest[] {
  const requests = useFamily().children.flatMap((child) =>
    child.payoutRequest ? [{ ...child.payoutRequest, child }] : [],
  )
  requests.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
  return requests
}
