export { CreateFamilyScreen as default } from '@/pages/create-family'
