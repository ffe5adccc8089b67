export { AddChildScreen } from './ui/add-child-screen'
