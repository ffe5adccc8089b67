export { MyMoneyScreen as default } from '@/lazy-screens'
