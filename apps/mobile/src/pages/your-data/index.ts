export { YourDataScreen } from './ui/your-data-screen'
