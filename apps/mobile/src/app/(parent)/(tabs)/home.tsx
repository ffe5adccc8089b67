export { HomeScreen as default } from '@/lazy-screens'
