export { SavingsScreen as default } from '@/pages/savings'
