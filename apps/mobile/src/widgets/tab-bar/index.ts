export { FloatingTabs } from './ui/floating-tabs'
