export { ChangeEmailScreen as default } from '@/pages/change-email'
