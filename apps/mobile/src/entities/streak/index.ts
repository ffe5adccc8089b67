export { dayLabel } from './model/day-label'
export { useStreak, type DayState, type Streak } from './model/use-streak'
export {
  useRemoveStreakRule,
  useSaveStreakRule,
  useStreakRules,
  type StreakRule,
} from './model/use-streak-rules'
export { DayMark } from './ui/day-mark'
