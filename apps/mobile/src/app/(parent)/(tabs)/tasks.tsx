export { TasksScreen as default } from '@/lazy-screens'
