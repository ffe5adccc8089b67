export { PausesScreen as default } from '@/pages/pauses'
