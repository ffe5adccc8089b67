export { SignInScreen as default } from '@/lazy-screens'
