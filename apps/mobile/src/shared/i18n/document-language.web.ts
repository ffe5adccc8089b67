import type { Language } from '@tidyjar/i18n'

/** Screen readers select their voice by the `lang` attribute. */
export function setDocumentLanguage(language: Language): void {
  document.documentElement.lang = language
}
