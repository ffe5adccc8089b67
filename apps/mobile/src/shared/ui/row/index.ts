export { Row } from './row'
