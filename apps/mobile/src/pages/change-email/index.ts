export { ChangeEmailScreen } from './ui/change-email-screen'
