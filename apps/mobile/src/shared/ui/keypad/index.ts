export { AmountKeypad } from './amount-keypad'
export { typedAmount } from './notation'
