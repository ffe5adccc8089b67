export { useReviews } from './model/use-reviews'
