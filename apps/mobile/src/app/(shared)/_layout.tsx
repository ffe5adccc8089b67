export { ScreenStack as default } from '@/shared/ui/screen-stack'
