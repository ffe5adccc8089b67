export { DeleteAccountSheet } from './ui/delete-account-sheet'
