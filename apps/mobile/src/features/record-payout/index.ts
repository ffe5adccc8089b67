export type { PayoutPreset } from './model/use-payout-form'
export { OpenPayoutQuestion } from './ui/open-payout-question'
export { PayoutSheet } from './ui/payout-sheet'
