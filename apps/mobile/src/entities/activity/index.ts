export { useActivity, type Activity } from './model/use-activity'
