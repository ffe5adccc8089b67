export { ProfilePickerScreen } from './ui/profile-picker-screen'
