export { ChildSettingsScreen as default } from '@/pages/child-settings'
