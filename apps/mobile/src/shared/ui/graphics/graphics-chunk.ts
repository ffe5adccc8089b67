// Everything that depends on Reanimated or Skia. It is one chunk because Expo's web export moves
// any module that two chunks share into the first download.
export { loadSkiaBars } from '../bar-chart/load-skia'
export { ConfettiEntrance } from '../confetti/confetti-entrance'
export { SheetPanel } from '../sheet/sheet-panel'
