export { MyMoneyScreen } from './ui/my-money-screen'
