export { RootLayout } from './ui/root-layout'
