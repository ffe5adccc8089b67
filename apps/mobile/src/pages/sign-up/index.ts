export { SignUpScreen } from './ui/sign-up-screen'
