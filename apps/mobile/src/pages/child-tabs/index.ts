export { ChildTabs } from './ui/child-tabs'
