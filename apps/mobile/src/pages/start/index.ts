export { StartScreen } from './ui/start-screen'
