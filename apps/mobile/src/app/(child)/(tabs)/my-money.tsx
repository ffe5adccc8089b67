export { MyMoneyScreen as default } from '@/pages/my-money'
