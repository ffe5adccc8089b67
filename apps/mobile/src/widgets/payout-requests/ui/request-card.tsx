import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import type { PendingRequest } from '../model/use-pending-requests'

interface Props {
  request: PendingRequest
  onPay: () => void
  onDecline: () => void
}

export function RequestCard({ request, onPay, onDecline }: Props): ReactNode {
  const { child, jar, note } = request
  const name = child.displayName
  const format = useFormat()
  return (
    <Card testID="payout-request" className="grow">
      <Row
        leading={<Avatar person={child} size={44} />}
        title={t('payoutRequests.asks', { name, amount: format.amount(request.amountCents) })}
        caption={t(child.jars ? 'payoutRequests.fromJar' : 'payoutRequests.fromBalance', {
          time: format.instant(request.createdAt),
          jar: t(`jars.names.${jar}`),
          amount: format.amount(child.jars?.[`${jar}Cents`] ?? child.balanceCents),
        })}
      />
      {note ? (
        <Text className="rounded-2xl bg-muted px-3 py-2">
          {t('payoutRequests.quote', { text: note })}
        </Text>
      ) : null}
      {request.goalId !== null && (
        <View className="flex-row">
          <Chip icon="flag" tone="success" label={t('payoutRequests.closesGoal')} />
        </View>
      )}
      <View className="mt-auto flex-row flex-wrap gap-2.5">
        <Button
          small
          variant="secondary"
          label={t('payoutRequests.decline.action')}
          className="grow"
          onPress={onDecline}
        />
        <Button
          small
          icon="cash-outline"
          label={t('payoutRequests.pay', { name })}
          className="grow-3"
          onPress={onPay}
        />
      </View>
    </Card>
  )
}
