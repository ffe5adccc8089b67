export { DayList } from './day-list'
