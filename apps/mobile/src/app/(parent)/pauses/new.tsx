export { NewPauseScreen as default } from '@/lazy-screens'
