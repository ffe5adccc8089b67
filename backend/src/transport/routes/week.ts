import { createRoute } from '@hono/zod-openapi'
import { weekFilter } from '@tidyjar/api/inputs/occurrence'
import { z } from 'zod'
import { viewWeek } from '../../service/week'
import { forParents } from '../middleware/guards'
import { createRouter } from '../router'
import { ok } from '../shapes'

const cellReply = z
  .object({
    day: z.iso.date(),
    paused: z.boolean(),
    todo: z.int(),
    submitted: z.int(),
    approved: z.int(),
    rejected: z.int(),
    missed: z.int(),
    excused: z.int().describe('Includes claimed jobs that lapsed'),
  })
  .meta({ id: 'WeekCell' })

const weekReply = z
  .object({
    days: z.array(z.iso.date()).describe('Monday to Sunday'),
    rows: z.array(z.object({ childId: z.uuid(), cells: z.array(cellReply) })),
  })
  .meta({ id: 'Week' })

export const weekRoutes = createRouter()

weekRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/week',
    summary: "Each child's occurrences in one week, counted by day and status",
    request: { query: weekFilter },
    responses: ok(weekReply),
  }),
  async (c) => c.json(await viewWeek(c.var.caller, c.req.valid('query').day), 200),
)
