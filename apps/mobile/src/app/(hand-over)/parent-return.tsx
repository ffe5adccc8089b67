export { ParentReturnScreen as default } from '@/lazy-screens'
