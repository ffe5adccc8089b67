export { ReviewScreen } from './ui/review-screen'
