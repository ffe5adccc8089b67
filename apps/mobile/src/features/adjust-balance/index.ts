export { AdjustmentSheet } from './ui/adjustment-sheet'
