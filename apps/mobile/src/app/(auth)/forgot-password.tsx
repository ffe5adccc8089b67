export { ForgotPasswordScreen as default } from '@/lazy-screens'
