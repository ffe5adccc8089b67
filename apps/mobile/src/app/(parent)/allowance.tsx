export { AllowanceScreen as default } from '@/pages/allowance'
