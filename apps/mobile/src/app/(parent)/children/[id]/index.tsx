export { ChildDetailScreen as default } from '@/lazy-screens'
