export { CoParentScreen as default } from '@/pages/co-parent'
