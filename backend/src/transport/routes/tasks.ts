import { createRoute } from '@hono/zod-openapi'
import { taskBatchInput, taskFields, taskInput, taskPatch } from '@tidyjar/api/inputs/task'
import { z } from 'zod'
import { createTask, createTasks, editTask, viewTask, viewTasks } from '../../service/tasks'
import { forParents } from '../middleware/guards'
import { createRouter } from '../router'
import { body, created, cursorQuery, idParams, listOf, ok } from '../shapes'

const taskReply = taskFields
  .extend({
    id: z.uuid(),
    familyId: z.uuid(),
    recurrenceSince: z.iso.date(),
    quietDay: z.iso.date().nullable().describe('A day on which an edit added no occurrences'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Task' })

export const taskRoutes = createRouter()

taskRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/tasks',
    summary: 'Create a task and its occurrences',
    request: { body: body(taskInput) },
    responses: created(taskReply),
  }),
  async (c) => c.json(await createTask(c.var.caller, c.req.valid('json')), 201),
)

taskRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/tasks/batch',
    summary: 'Create several tasks: all of them, or none',
    request: { body: body(taskBatchInput) },
    responses: created(listOf(taskReply)),
  }),
  async (c) => c.json(await createTasks(c.var.caller, c.req.valid('json').tasks), 201),
)

taskRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/tasks',
    summary:
      'The tasks that can still come due; with `past`, the archived ones and earlier one-offs',
    request: { query: cursorQuery.extend({ past: z.enum(['true', 'false']).optional() }) },
    responses: ok(listOf(taskReply)),
  }),
  async (c) => {
    const { past, cursor } = c.req.valid('query')
    return c.json(await viewTasks(c.var.caller, { past: past === 'true', cursor }), 200)
  },
)

taskRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/tasks/{id}',
    summary: 'One task',
    request: { params: idParams },
    responses: ok(taskReply),
  }),
  async (c) => c.json(await viewTask(c.var.caller, c.req.valid('param').id), 200),
)

taskRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'patch',
    path: '/tasks/{id}',
    summary: 'Edit or archive a task',
    request: { params: idParams, body: body(taskPatch) },
    responses: ok(taskReply),
  }),
  async (c) =>
    c.json(await editTask(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)
