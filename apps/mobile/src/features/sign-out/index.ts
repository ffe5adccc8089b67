export { useConfirmSignOut } from './model/use-confirm-sign-out'
