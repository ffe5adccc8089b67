import type { Language } from '@tidyjar/i18n'

/** A no-op on iOS and Android, which have no document. */
export function setDocumentLanguage(_language: Language): void {}
