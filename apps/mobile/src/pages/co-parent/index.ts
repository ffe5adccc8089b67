export { CoParentScreen } from './ui/co-parent-screen'
