export { ChildLayout as default } from '@/pages/child-area'
