export { CURRENCY_CODES, decimalsOf, isCurrency, limitCentsOf } from './currencies'
export { amountText, changeText, decimalText } from './format'
export { readAmount, type AmountReading } from './read-amount'
