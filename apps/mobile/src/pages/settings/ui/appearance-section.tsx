import type { ReactNode } from 'react'
import { APPEARANCES, setAppearance, useAppearance } from '@/shared/config/appearance'
import { t } from '@/shared/i18n'
import { Section } from '@/shared/ui/section'
import { Segmented } from '@/shared/ui/segmented'
import { showError } from '@/shared/ui/toast'

export function AppearanceSection(): ReactNode {
  return (
    <Section title={t('settings.appearance.title')}>
      <Segmented
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={useAppearance()}
        onChange={(appearance) => setAppearance(appearance).catch(showError)}
      />
    </Section>
  )
}
