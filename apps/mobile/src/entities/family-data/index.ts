export { Consequences, DeletionSheet, familyLosses, type Consequence } from './ui/deletion-sheet'
export { ExportButton, useIsExporting } from './ui/export-button'
export { PasswordConfirmation } from './ui/password-confirmation'
