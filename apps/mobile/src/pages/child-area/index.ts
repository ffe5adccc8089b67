export { ChildLayout } from './ui/child-layout'
