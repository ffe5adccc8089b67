export { UnlockProfileScreen } from './ui/unlock-profile-screen'
