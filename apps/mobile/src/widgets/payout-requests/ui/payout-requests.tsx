import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { PayoutSheet } from '@/features/record-payout'
import { Columns } from '@/shared/ui/columns'
import { usePendingRequests, type PendingRequest } from '../model/use-pending-requests'
import { DeclineSheet } from './decline-sheet'
import { RequestCard } from './request-card'

interface Props {
  /** Limits the list to one child. */
  childId?: string
  className?: string
}

/** A card for each pending request. Mount it unconditionally: an open sheet outlives its request. */
export function PayoutRequests({ childId, className }: Props): ReactNode {
  const requests = usePendingRequests().filter((request) => !childId || request.childId === childId)
  const [paying, setPaying] = useState<PendingRequest | null>(null)
  const [declining, setDeclining] = useState<PendingRequest | null>(null)
  return (
    <>
      {requests.length > 0 && (
        <View className={className}>
          <Columns>
            {requests.map((request) => (
              <RequestCard
                key={request.id}
                request={request}
                onPay={() => setPaying(request)}
                onDecline={() => setDeclining(request)}
              />
            ))}
          </Columns>
        </View>
      )}
      {paying && (
        <PayoutSheet
          childId={paying.childId}
          preset={{
            requestId: paying.id,
            amountCents: paying.amountCents,
            note: paying.note,
            jar: paying.jar,
          }}
          onClose={() => setPaying(null)}
        />
      )}
      {declining && <DeclineSheet request={declining} onClose={() => setDeclining(null)} />}
    </>
  )
}
