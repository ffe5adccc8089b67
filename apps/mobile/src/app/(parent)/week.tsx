export { WeekScreen as default } from '@/lazy-screens'
