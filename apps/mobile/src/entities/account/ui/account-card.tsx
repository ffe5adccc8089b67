import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { useParentAccount } from '../model/use-account'

/** Shows who is signed in, and leads to the account's screen. */
export function AccountCard(): ReactNode {
  return (
    <Card>
      <Row
        title={t('account.title')}
        caption={useParentAccount().data?.email ?? t('account.caption')}
        leading={<IconTile name="person" tone="onPrimary" />}
        onPress={() => router.push('/account')}
      />
    </Card>
  )
}
