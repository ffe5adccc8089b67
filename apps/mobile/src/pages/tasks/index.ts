export { TasksScreen } from './ui/tasks-screen'
