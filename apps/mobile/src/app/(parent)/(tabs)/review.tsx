export { ReviewScreen as default } from '@/pages/review'
