export { CreateFamilyScreen } from './ui/create-family-screen'
