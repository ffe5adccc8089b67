export { ChildSettingsScreen as default } from '@/lazy-screens'
