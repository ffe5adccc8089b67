export { Pressable } from './pressable'
