export { IdeasScreen as default } from '@/lazy-screens'
