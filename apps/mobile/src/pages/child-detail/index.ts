export { ChildDetailScreen } from './ui/child-detail-screen'
