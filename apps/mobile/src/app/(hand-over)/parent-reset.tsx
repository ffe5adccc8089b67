export { ForgotPasswordScreen as default } from '@/pages/forgot-password'
