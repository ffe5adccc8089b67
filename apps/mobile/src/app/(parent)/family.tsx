export { FamilySettingsScreen as default } from '@/pages/family-settings'
