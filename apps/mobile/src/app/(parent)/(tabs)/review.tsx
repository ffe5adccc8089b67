export { ReviewScreen as default } from '@/lazy-screens'
