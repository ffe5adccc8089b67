export { TasksScreen as default } from '@/pages/tasks'
