export { ForgotPasswordScreen } from './ui/forgot-password-screen'
