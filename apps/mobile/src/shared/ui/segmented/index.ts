export { Segmented } from './segmented'
