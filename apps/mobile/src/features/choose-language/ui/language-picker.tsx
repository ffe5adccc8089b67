import { useQueryClient } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import {
  LANGUAGE_PREFERENCES,
  setLanguagePreference,
  t,
  useLanguageState,
  type LanguagePreference,
} from '@/shared/i18n'
import { Segmented } from '@/shared/ui/segmented'
import { showError } from '@/shared/ui/toast'
import { getPreferenceLabel } from '../model/preference-label'

export function LanguagePicker(): ReactNode {
  const queryClient = useQueryClient()
  const { preference } = useLanguageState()

  function handleChange(selected: LanguagePreference): void {
    setLanguagePreference(selected).catch(showError)
    // Cached responses contain text that the server translated into the previous language.
    void queryClient.invalidateQueries()
  }

  return (
    <Segmented
      label={t('settings.language.title')}
      options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: getPreferenceLabel(value) }))}
      value={preference}
      onChange={handleChange}
    />
  )
}
