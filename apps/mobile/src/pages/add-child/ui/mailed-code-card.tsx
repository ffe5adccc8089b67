import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useParentAccount } from '@/entities/account'
import { useResendConsentCode } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { QueryState } from '@/shared/ui/query-state'
import { Row } from '@/shared/ui/row'
import { showError, showToast } from '@/shared/ui/toast'

export function MailedCodeCard(): ReactNode {
  const isOnline = useOnline()
  const resend = useResendConsentCode()

  function handleResend(): void {
    resend.mutateAsync().then(() => showToast({ message: t('privacy.consent.resent') }), showError)
  }

  return (
    <Card className="gap-1 pb-2">
      <QueryState compact query={useParentAccount()}>
        {({ email }) => (
          <Row
            leading={<IconTile name="mail-unread" tone="success" />}
            title={email}
            caption={t('privacy.consent.sentTo')}
          />
        )}
      </QueryState>
      <View className="flex-row flex-wrap justify-around">
        <Button
          variant="plain"
          label={t('privacy.consent.resend')}
          loading={resend.isPending}
          disabled={!isOnline}
          onPress={handleResend}
        />
        <Button
          variant="plain"
          label={t('privacy.consent.changeEmail')}
          onPress={() => router.push('/change-email')}
        />
      </View>
    </Card>
  )
}
