export { WelcomeScreen as default } from '@/pages/welcome'
