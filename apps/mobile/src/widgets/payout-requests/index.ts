export { usePendingRequests } from './model/use-pending-requests'
export { PayoutRequests } from './ui/payout-requests'
