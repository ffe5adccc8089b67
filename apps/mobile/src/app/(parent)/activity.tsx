export { ActivityScreen as default } from '@/pages/activity'
