export { SignUpScreen as default } from '@/pages/sign-up'
