export { PrivacyScreen as default } from '@/lazy-screens'
