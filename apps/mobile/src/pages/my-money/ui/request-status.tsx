import type { ReactNode } from 'react'
import { useCancelRequest, type PayoutRequest } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'

/** `request` is pending or declined. A paid one appears in the ledger instead. */
export function RequestStatus({ request }: { request: PayoutRequest }): ReactNode {
  const format = useFormat()
  const cancelRequest = useCancelRequest(request.id)
  const isPending = request.status === 'pending'
  return (
    <Card testID="request-status">
      <Row
        leading={
          <IconTile
            name={isPending ? 'time' : 'chatbubble'}
            tone={isPending ? 'primary' : 'soft'}
          />
        }
        title={t('payoutRequests.asked', { amount: format.amount(request.amountCents) })}
        caption={t(isPending ? 'payoutRequests.waiting' : 'payoutRequests.declined')}
        trailing={
          isPending && (
            <Button
              variant="plain"
              label={t('payoutRequests.cancel')}
              className="-mx-2"
              disabled={cancelRequest.isPending}
              onPress={() => cancelRequest.mutateAsync().catch(showError)}
            />
          )
        }
      />
      {request.declineReason ? (
        <Text className="rounded-2xl bg-muted px-3 py-2">
          {t('payoutRequests.quote', { text: request.declineReason })}
        </Text>
      ) : null}
    </Card>
  )
}
