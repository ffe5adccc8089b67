export { NewTaskScreen as default } from '@/pages/task-editor'
