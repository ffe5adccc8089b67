export { Columns } from './columns'
