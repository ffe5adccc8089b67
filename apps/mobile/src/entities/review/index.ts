export { sumRewardCents } from './model/sum-reward-cents'
export {
  useSendBulkApproval,
  useSendDecision,
  useSendUndo,
  type Decision,
} from './model/use-decisions'
export { useReviews } from './model/use-reviews'
