export { ScreenStack } from './screen-stack'
