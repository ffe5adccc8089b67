export { NotificationToggles } from './ui/notification-toggles'
