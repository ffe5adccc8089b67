export { ShareDeviceScreen as default } from '@/pages/share-device'
