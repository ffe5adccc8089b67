export { ShareDeviceScreen } from './ui/share-device-screen'
