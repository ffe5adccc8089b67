import { useState, type ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Sheet } from '@/shared/ui/sheet'
import { LanguagePicker } from './language-picker'

/** Shows the current language, and opens the picker in a sheet. */
export function LanguageButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        variant="plain"
        icon="globe-outline"
        label={t('settings.language.nativeName')}
        aria-label={t('settings.language.current')}
        className="self-end"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language.title')} onClose={() => setIsOpen(false)}>
          <LanguagePicker />
        </Sheet>
      )}
    </>
  )
}
