export { ErrorScreen } from './ui/error-screen'
export { RootLayout } from './ui/root-layout'
