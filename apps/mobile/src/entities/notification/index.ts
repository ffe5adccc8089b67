export { useNotificationSettings, useUpdateNotificationSettings } from './model/use-settings'
export { useIsPushDenied, usePushNotices } from './model/use-push-notices'
