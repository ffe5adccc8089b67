export { amountField, blankOr } from './schemas'
export { useZodForm } from './use-zod-form'
