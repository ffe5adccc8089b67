import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { TaskInput, TaskPatch } from '@tidyjar/api/inputs/task'
import { api } from '@/shared/api/client'
import { queryClient } from '@/shared/api/query-client'

export type Task = Schemas['Task']

/** `past` is the archived tasks and the one-offs whose day is over. */
export function useTasks(which: 'current' | 'past'): UseInfiniteQueryResult<Task[]> {
  const past = which === 'past' ? 'true' : undefined
  return useInfiniteQuery({
    queryKey: ['tasks', which],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/tasks', { params: { query: { past, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  })
}

/** Starts from the list's copy, so that a task opens at once, and also offline. */
export function useTask(id: string): UseQueryResult<Task> {
  return useQuery({
    queryKey: ['task', id],
    queryFn: () => dataOf(api.GET('/tasks/{id}', { params: { path: { id } } })),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<{ items: Task[] }>>({ queryKey: ['tasks'], type: 'active' })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((task) => task.id === id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  })
}

export function useCreateTask(): UseMutationResult<Task, Error, TaskInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/tasks', { body })) })
}

/** Creates all of the tasks, or none. */
export function useCreateTasks(): UseMutationResult<unknown, Error, TaskInput[]> {
  return useMutation({
    mutationFn: (tasks) => dataOf(api.POST('/tasks/batch', { body: { tasks } })),
  })
}

export function useEditTask(): UseMutationResult<Task, Error, TaskPatch & { id: string }> {
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      dataOf(api.PATCH('/tasks/{id}', { params: { path: { id } }, body })),
  })
}
