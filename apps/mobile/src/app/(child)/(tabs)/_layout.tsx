export { ChildTabs as default } from '@/pages/child-tabs'
