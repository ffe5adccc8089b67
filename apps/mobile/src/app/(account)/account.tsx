export { AccountScreen as default } from '@/pages/account'
