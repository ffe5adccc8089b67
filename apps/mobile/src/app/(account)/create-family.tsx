export { CreateFamilyScreen as default } from '@/lazy-screens'
