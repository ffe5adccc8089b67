export { useAllowances, useSetAllowance, type AllowanceRule } from './model/use-allowances'
