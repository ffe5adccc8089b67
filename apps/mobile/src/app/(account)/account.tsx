export { AccountScreen as default } from '@/lazy-screens'
