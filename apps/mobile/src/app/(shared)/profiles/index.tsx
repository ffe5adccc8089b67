export { ProfilePickerScreen as default } from '@/pages/profile-picker'
