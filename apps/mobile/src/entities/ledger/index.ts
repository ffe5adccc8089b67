export { useAdjustBalance, useRecordPayout } from './model/use-new-entry'
export { useHandles, useSaveHandles } from './model/use-payment-handles'
export { LedgerList } from './ui/ledger-list'
