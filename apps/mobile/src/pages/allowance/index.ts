export { AllowanceScreen } from './ui/allowance-screen'
