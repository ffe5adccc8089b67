export { LanguageButton } from './ui/language-button'
export { LanguagePicker } from './ui/language-picker'
