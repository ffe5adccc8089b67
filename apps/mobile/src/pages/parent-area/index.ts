export { ParentLayout } from './ui/parent-layout'
