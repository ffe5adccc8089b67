export { useCreateTask, useEditTask, useTask, useTasks, type Task } from './model/use-tasks'
