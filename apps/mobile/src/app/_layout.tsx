export { ErrorScreen as ErrorBoundary, RootLayout as default } from '@/pages/root'
