export { ParentLayout as default } from '@/lazy-screens'
