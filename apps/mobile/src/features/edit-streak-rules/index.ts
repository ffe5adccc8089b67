export { StreakRulesSection } from './ui/streak-rules-section'
