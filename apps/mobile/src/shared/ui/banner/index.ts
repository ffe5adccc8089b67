export { Banner } from './banner'
