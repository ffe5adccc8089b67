export { useMyOccurrences, useOccurrences, type Occurrence } from './model/use-occurrences'
export { StatusChip, statusTone } from './ui/status-chip'
