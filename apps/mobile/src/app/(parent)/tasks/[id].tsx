export { EditTaskScreen as default } from '@/pages/task-editor'
