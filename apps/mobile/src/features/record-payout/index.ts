export { OpenPayoutQuestion } from './ui/open-payout-question'
export { PayoutSheet } from './ui/payout-sheet'
