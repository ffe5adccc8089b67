export { AllowanceScreen as default } from '@/lazy-screens'
