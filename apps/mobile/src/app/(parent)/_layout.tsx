export { ParentLayout as default } from '@/pages/parent-area'
