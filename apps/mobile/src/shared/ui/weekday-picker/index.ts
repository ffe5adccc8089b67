export { WeekdayPicker } from './weekday-picker'
