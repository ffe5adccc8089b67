export { useDecide } from './model/use-decide'
export { OccurrenceSheet } from './ui/occurrence-sheet'
export { RejectSheet } from './ui/reject-sheet'
export { ReviewButtons } from './ui/review-buttons'
