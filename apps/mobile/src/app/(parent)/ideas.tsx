export { IdeasScreen as default } from '@/pages/ideas'
