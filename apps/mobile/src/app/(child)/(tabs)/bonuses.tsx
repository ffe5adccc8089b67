export { BonusesScreen as default } from '@/pages/bonuses'
