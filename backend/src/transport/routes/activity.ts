import { createRoute } from '@hono/zod-openapi'
import { ACTIVITY_KINDS } from '@tidyjar/api/inputs/activity'
import { idField } from '@tidyjar/api/inputs/fields'
import { z } from 'zod'
import { viewActivity } from '../../service/activity'
import { forParents } from '../middleware/guards'
import { createRouter } from '../router'
import { cursorQuery, listOf, ok } from '../shapes'

const activityReply = z
  .object({
    id: z.uuid(),
    kind: z.enum(ACTIVITY_KINDS),
    actorId: z.uuid().nullable().describe('The parent or child who acted, or null for a rule'),
    actorName: z.string().nullable().describe('Also null for a parent who has left the family'),
    childId: z.uuid().nullable(),
    childName: z.string().nullable(),
    subject: z.string().nullable().describe("What it was done to: a task's title, a note"),
    amountCents: z.int().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Activity' })

export const activityRoutes = createRouter()

activityRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/activity',
    summary: 'Who did what, newest first',
    request: { query: cursorQuery.extend({ childId: idField.optional() }) },
    responses: ok(listOf(activityReply)),
  }),
  async (c) => c.json(await viewActivity(c.var.caller, c.req.valid('query')), 200),
)
