export { UnlockProfileScreen as default } from '@/pages/unlock-profile'
