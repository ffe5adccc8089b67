export { BonusesScreen as default } from '@/lazy-screens'
