export { FamilySettingsScreen } from './ui/family-settings-screen'
