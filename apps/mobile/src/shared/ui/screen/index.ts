export { hasScreenMounted } from './has-screen-mounted'
export { Screen } from './screen'
export { FloatingBarContext, useBottomSpace } from './bottom-space'
export { ScreenTitle } from './screen-title'
