import { createRoute } from '@hono/zod-openapi'
import { allowanceInput } from '@tidyjar/api/inputs/allowance'
import { setAllowance, viewAllowances } from '../../service/allowance'
import { forParents } from '../middleware/guards'
import { allowanceReply } from '../replies/allowance'
import { createRouter } from '../router'
import { body, idParams, listOf, ok } from '../shapes'

export const allowanceRoutes = createRouter()

allowanceRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/allowances',
    summary: 'The allowance of each child who has one',
    responses: ok(listOf(allowanceReply)),
  }),
  async (c) => c.json({ items: await viewAllowances(c.var.caller), nextCursor: null }, 200),
)

allowanceRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'put',
    path: '/children/{id}/allowance',
    summary: "Set a child's allowance, which never pays for the past",
    request: { params: idParams, body: body(allowanceInput) },
    responses: ok(allowanceReply),
  }),
  async (c) =>
    c.json(await setAllowance(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)
