export { PausesScreen as default } from '@/lazy-screens'
