export { NewPauseScreen as default } from '@/pages/pauses'
