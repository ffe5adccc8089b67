export { BonusesScreen } from './ui/bonuses-screen'
