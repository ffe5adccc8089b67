export { CoParentScreen as default } from '@/lazy-screens'
