export { Celebration } from './ui/celebration'
