import { createRoute } from '@hono/zod-openapi'
import { paymentHandles } from '@tidyjar/api/inputs/payment-handles'
import { changeHandles, viewHandles } from '../../service/payment-handles'
import { forParents } from '../middleware/guards'
import { createRouter } from '../router'
import { body, idParams, ok } from '../shapes'

export const paymentHandleRoutes = createRouter()

paymentHandleRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/children/{id}/payment-handles',
    summary: 'Where each payment app finds a child',
    request: { params: idParams },
    responses: ok(paymentHandles),
  }),
  async (c) => c.json(await viewHandles(c.var.caller, c.req.valid('param').id), 200),
)

paymentHandleRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'patch',
    path: '/children/{id}/payment-handles',
    summary: "Save a child's handles; an empty text removes one",
    request: { params: idParams, body: body(paymentHandles.partial()) },
    responses: ok(paymentHandles),
  }),
  async (c) =>
    c.json(await changeHandles(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)
