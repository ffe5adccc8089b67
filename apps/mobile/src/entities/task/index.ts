export { getBaseRewardCents } from './model/base-reward'
export {
  useCreateTask,
  useCreateTasks,
  useEditTask,
  useTask,
  useTasks,
  type Task,
} from './model/use-tasks'
