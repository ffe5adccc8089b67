export { MyTasksScreen as default } from '@/pages/my-tasks'
