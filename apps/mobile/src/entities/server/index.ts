export { PrivacyNotice } from './ui/privacy-notice'
