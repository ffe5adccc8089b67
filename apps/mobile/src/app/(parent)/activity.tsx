export { ActivityScreen as default } from '@/lazy-screens'
