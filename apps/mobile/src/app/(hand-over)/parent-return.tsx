export { ParentReturnScreen as default } from '@/pages/parent-return'
