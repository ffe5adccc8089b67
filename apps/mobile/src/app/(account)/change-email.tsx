export { ChangeEmailScreen as default } from '@/lazy-screens'
