export { Screen } from './screen'
export { FloatingBarContext, useBottomSpace } from './bottom-space'
