export { AllowanceCard } from './ui/allowance-card'
