export { EditTaskScreen } from './ui/edit-task-screen'
export { NewTaskScreen } from './ui/new-task-screen'
