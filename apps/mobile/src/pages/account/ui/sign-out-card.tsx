import type { ReactNode } from 'react'
import { useSignOutEverywhere } from '@/entities/session'
import { useConfirmSignOut } from '@/features/sign-out'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Card } from '@/shared/ui/card'
import { confirm } from '@/shared/ui/dialog'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { showError } from '@/shared/ui/toast'

export function SignOutCard(): ReactNode {
  const handleSignOut = useConfirmSignOut()
  const signOutEverywhere = useSignOutEverywhere()
  const isOnline = useOnline()

  async function handleSignOutEverywhere(): Promise<void> {
    const isSure = await confirm({
      title: t('account.everywhere.title'),
      message: t('account.everywhere.message'),
      label: t('account.everywhere.action'),
      variant: 'danger',
    })
    if (isSure) signOutEverywhere.mutate(undefined, { onError: showError })
  }

  return (
    <Card>
      <Row
        title={t('auth.signOut.action')}
        leading={<IconTile name="log-out" tone="soft" />}
        onPress={handleSignOut}
      />
      <Row
        title={t('account.everywhere.action')}
        caption={t(isOnline ? 'account.everywhere.caption' : 'common.needsConnection')}
        tone={isOnline ? 'ink' : 'soft'}
        leading={<IconTile name="globe" tone="soft" />}
        onPress={isOnline ? handleSignOutEverywhere : undefined}
      />
    </Card>
  )
}
