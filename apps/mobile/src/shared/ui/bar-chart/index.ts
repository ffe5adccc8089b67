export { CHART_HEIGHT } from './bar-layout'
export { Bars } from './bars'
