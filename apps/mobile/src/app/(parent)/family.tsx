export { FamilySettingsScreen as default } from '@/lazy-screens'
