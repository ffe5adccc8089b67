export { WelcomeScreen } from './ui/welcome-screen'
