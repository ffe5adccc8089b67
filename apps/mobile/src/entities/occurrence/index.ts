export { canSubmitOn } from './model/can-submit-on'
export { useOccurrenceAction } from './model/use-occurrence-action'
export {
  useMyOccurrences,
  useMyPausedDays,
  useOccurrences,
  type Occurrence,
} from './model/use-occurrences'
export { StatusChip, statusTone } from './ui/status-chip'
