export { NewTaskScreen as default } from '@/lazy-screens'
