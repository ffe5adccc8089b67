import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCancelInvite, type Invite } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { showError, showToast } from '@/shared/ui/toast'

interface Props {
  invite: Invite
  onSendAgain: () => void
}

export function InviteCard({ invite, onSendAgain }: Props): ReactNode {
  const format = useFormat()
  const cancel = useCancelInvite()
  const isOnline = useOnline()

  function handleCancel(): void {
    cancel
      .mutateAsync(invite.id)
      .then(() => showToast({ message: t('coParent.invite.canceled') }), showError)
  }

  return (
    <Card>
      <Row
        title={invite.email}
        caption={t('coParent.invite.waiting', {
          day: format.day(format.dayOf(invite.expiresAt), 'medium'),
        })}
        leading={<IconTile name="hourglass" tone="warning" />}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="danger"
          className="grow"
          label={t('coParent.invite.cancel')}
          loading={cancel.isPending}
          disabled={!isOnline}
          onPress={handleCancel}
        />
        <Button
          small
          variant="secondary"
          className="grow"
          label={t('coParent.invite.again')}
          disabled={!isOnline}
          onPress={onSendAgain}
        />
      </View>
    </Card>
  )
}
