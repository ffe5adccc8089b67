export { Text } from './text'
export { LiveText } from './live-text'
