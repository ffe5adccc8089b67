export { AccountScreen } from './ui/account-screen'
