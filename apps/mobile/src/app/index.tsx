export { StartScreen as default } from '@/pages/start'
