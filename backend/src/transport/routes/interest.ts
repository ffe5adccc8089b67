import { createRoute } from '@hono/zod-openapi'
import { interestInput } from '@tidyjar/api/inputs/interest'
import { setInterest } from '../../service/interest'
import { forParents } from '../middleware/guards'
import { interestReply } from '../replies/interest'
import { createRouter } from '../router'
import { body, idParams, ok } from '../shapes'

export const interestRoutes = createRouter()

interestRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'put',
    path: '/children/{id}/interest',
    summary: "Set the monthly interest on a child's savings",
    request: { params: idParams, body: body(interestInput) },
    responses: ok(interestReply),
  }),
  async (c) =>
    c.json(await setInterest(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)
