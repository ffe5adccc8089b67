export { KeypadField } from './keypad-field'
export { typedAmount } from './notation'
