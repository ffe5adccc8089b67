export { ShareDeviceScreen as default } from '@/lazy-screens'
