export {
  useAccount,
  useChangeEmail,
  useChangePassword,
  useConfirmEmail,
  useEditProfile,
} from './model/use-account'
export { AccountCard } from './ui/account-card'
