export { SavingsScreen } from './ui/savings-screen'
