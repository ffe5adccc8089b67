export { MyTasksScreen } from './ui/my-tasks-screen'
