export {
  useParentAccount,
  useChangeEmail,
  useChangePassword,
  useConfirmEmail,
  useEditProfile,
} from './model/use-account'
export { useAccountLanguageSync } from './model/use-account-language-sync'
export { AccountCard } from './ui/account-card'
