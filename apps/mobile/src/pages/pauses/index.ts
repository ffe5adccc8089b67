export { NewPauseScreen } from './ui/new-pause-screen'
export { PausesScreen } from './ui/pauses-screen'
