export { ApiError } from './api-error'
export { connect, dataOf, type Schemas, type TidyjarClient } from './client'
