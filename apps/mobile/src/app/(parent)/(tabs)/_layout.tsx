export { ParentTabs as default } from '@/pages/parent-tabs'
