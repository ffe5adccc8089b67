export { useHandOverCleanup } from './model/use-hand-over-cleanup'
export { HandOverRow } from './ui/hand-over-row'
