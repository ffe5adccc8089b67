export { WeekScreen as default } from '@/pages/week'
