import { translator } from '@tidyjar/i18n'
import { t, type LanguagePreference } from '@/shared/i18n'

/** Each language is named in that language, so that its readers can find it from any other. */
export function getPreferenceLabel(preference: LanguagePreference): string {
  if (preference === 'system') return t('settings.language.system')
  return translator(preference)('settings.language.nativeName')
}
