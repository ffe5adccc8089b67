export { Card, CARD } from './card'
