export {
  CURRENCY_CODES,
  decimalsOf,
  getGoalLimitCents,
  isCurrency,
  limitCentsOf,
} from './currencies'
export { amountText, changeText, decimalText, formatShortAmount } from './format'
export { readAmount } from './read-amount'
export * from './interest'
export * from './jars'
