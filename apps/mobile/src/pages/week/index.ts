export { WeekScreen } from './ui/week-screen'
