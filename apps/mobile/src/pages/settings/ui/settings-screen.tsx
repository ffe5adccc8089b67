import type { ReactNode } from 'react'
import { AccountCard } from '@/entities/account'
import { NotificationToggles } from '@/features/notification-settings'
import { useConfirmSignOut } from '@/features/sign-out'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Columns } from '@/shared/ui/columns'
import { Screen } from '@/shared/ui/screen'
import { Section } from '@/shared/ui/section'
import { AppearanceSection } from './appearance-section'
import { ChildrenSection } from './children-section'
import { FamilySection } from './family-section'
import { LanguageSection } from './language-section'
import { PrivacySection } from './privacy-section'

export function SettingsScreen(): ReactNode {
  const handleSignOut = useConfirmSignOut()
  return (
    <Screen wide title={t('common.tabs.settings')}>
      <AccountCard />
      <Columns>
        <FamilySection />
        <ChildrenSection />
        <Section title={t('settings.notifications')}>
          <NotificationToggles />
        </Section>
        <PrivacySection />
        <AppearanceSection />
        <LanguageSection />
      </Columns>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        className="md:self-start md:px-8"
        onPress={handleSignOut}
      />
    </Screen>
  )
}
