export { Sheet } from './sheet'
