export { ParentTabs as default } from '@/lazy-screens'
