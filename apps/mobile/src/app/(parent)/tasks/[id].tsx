export { EditTaskScreen as default } from '@/lazy-screens'
