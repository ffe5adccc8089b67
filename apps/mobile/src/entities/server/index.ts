export { PrivacyNotice } from './ui/privacy-notice'
export { useServerInfo } from './model/use-server-info'
