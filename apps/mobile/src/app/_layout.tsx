export { RootLayout as default } from '@/pages/root'
