export { SignInScreen as default } from '@/pages/sign-in'
