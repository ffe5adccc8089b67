export { SavingsScreen as default } from '@/lazy-screens'
