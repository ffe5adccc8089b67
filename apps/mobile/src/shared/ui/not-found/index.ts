export { NotFoundScreen } from './not-found'
