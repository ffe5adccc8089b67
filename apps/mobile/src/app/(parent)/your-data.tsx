export { YourDataScreen as default } from '@/lazy-screens'
