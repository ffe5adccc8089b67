export { ChildSettingsScreen } from './ui/child-settings-screen'
