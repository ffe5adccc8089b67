export { useWeek, type Week, type WeekCell } from './model/use-week'
