export { formatRate } from './model/format-rate'
export { isGoalReached, useRemoveGoal, useSaveGoal, type Goal } from './model/use-goals'
export { useSetInterest, type InterestRule } from './model/use-interest'
export { useDisableJars, useSetJars, useTransferBetweenJars } from './model/use-jars'
export { useMoneySummary, type EarnedWeek } from './model/use-money-summary'
export {
  useCancelRequest,
  useDeclineRequest,
  useRequestPayout,
  type PayoutRequest,
} from './model/use-payout-requests'
export { JarPicker } from './ui/jar-picker'
export { JarTiles } from './ui/jar-tiles'
