export { ParentReturnScreen } from './ui/parent-return-screen'
