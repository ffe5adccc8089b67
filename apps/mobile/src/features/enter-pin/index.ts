export { PinEntry } from './ui/pin-entry'
