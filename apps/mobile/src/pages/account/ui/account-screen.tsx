import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useParentAccount } from '@/entities/account'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { QueryState } from '@/shared/ui/query-state'
import { Row } from '@/shared/ui/row'
import { Screen } from '@/shared/ui/screen'
import { NameSheet } from './name-sheet'
import { PasswordSheet } from './password-sheet'
import { SignOutCard } from './sign-out-card'

export function AccountScreen(): ReactNode {
  const [sheet, setSheet] = useState<'name' | 'password' | 'delete'>()
  const handleClose = (): void => setSheet(undefined)
  return (
    <Screen exit="back" title={t('account.title')}>
      <QueryState query={useParentAccount()}>
        {({ displayName, email }) => (
          <Card>
            <Row
              title={t('account.name.title')}
              caption={displayName}
              leading={<IconTile name="person" />}
              onPress={() => setSheet('name')}
            />
            <Row
              title={t('account.email.title')}
              caption={email}
              leading={<IconTile name="mail" />}
              onPress={() => router.push('/change-email')}
            />
            <Row
              title={t('account.password.title')}
              leading={<IconTile name="key" />}
              onPress={() => setSheet('password')}
            />
            {sheet === 'name' && <NameSheet displayName={displayName} onClose={handleClose} />}
          </Card>
        )}
      </QueryState>
      <SignOutCard />
      {sheet === 'password' && <PasswordSheet onClose={handleClose} />}
    </Screen>
  )
}
