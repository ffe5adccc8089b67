export { ParentTabs } from './ui/parent-tabs'
