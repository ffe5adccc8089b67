export const ENTRY_TYPES = ['task', 'allowance', 'bonus', 'payout', 'adjustment'] as const
export const PAYOUT_METHODS = ['cash', 'venmo', 'zelle', 'googlepay'] as const

export type EntryType = (typeof ENTRY_TYPES)[number]
export type PayoutMethod = (typeof PAYOUT_METHODS)[number]
