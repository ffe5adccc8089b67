export { SignUpScreen as default } from '@/lazy-screens'
