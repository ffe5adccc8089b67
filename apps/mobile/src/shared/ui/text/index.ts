export { Text } from './text'
export { LiveText } from './live-text'
export { HeroAmount } from './hero-amount'
