import { createRoute } from '@hono/zod-openapi'
import { pauseFields, pauseInput } from '@tidyjar/api/inputs/pause'
import { z } from 'zod'
import { addPause, removePause, viewPauses } from '../../service/pauses'
import { forParents } from '../middleware/guards'
import { createRouter } from '../router'
import { body, created, idParams, listOf, noContent, ok } from '../shapes'

const pauseReply = pauseFields
  .extend({
    id: z.uuid(),
    childId: z.uuid().nullable().describe('Null for the whole family'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Pause' })

export const pauseRoutes = createRouter()

pauseRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/children/{id}/pauses',
    summary: "Pause a child's tasks",
    request: { params: idParams, body: body(pauseInput) },
    responses: created(pauseReply),
  }),
  async (c) =>
    c.json(await addPause(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 201),
)

pauseRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/family/pauses',
    summary: "Pause every child's tasks",
    request: { body: body(pauseInput) },
    responses: created(pauseReply),
  }),
  async (c) => c.json(await addPause(c.var.caller, null, c.req.valid('json')), 201),
)

pauseRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/pauses',
    summary: 'The current and future pauses, and those that ended in the last 30 days',
    responses: ok(listOf(pauseReply)),
  }),
  async (c) => c.json({ items: await viewPauses(c.var.caller), nextCursor: null }, 200),
)

pauseRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/pauses/{id}',
    summary: 'Remove a pause from today on. Earlier days stay excused',
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await removePause(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)
