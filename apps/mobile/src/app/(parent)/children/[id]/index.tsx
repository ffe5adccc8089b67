export { ChildDetailScreen as default } from '@/pages/child-detail'
