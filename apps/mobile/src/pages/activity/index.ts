export { ActivityScreen } from './ui/activity-screen'
