export { YourDataScreen as default } from '@/pages/your-data'
