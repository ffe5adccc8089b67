export { useSendDecision, useSendUndo, type Decision } from './model/use-decisions'
export { useReviews } from './model/use-reviews'
