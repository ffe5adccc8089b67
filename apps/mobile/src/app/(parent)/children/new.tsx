export { AddChildScreen as default } from '@/pages/add-child'
