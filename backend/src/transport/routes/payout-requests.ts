import { createRoute } from '@hono/zod-openapi'
import { declineInput, payoutRequestInput } from '@tidyjar/api/inputs/payout-request'
import { cancelRequest, declineRequest, requestPayout } from '../../service/payout-requests'
import { forChildren, forParents } from '../middleware/guards'
import { payoutRequestReply } from '../replies/payout-request'
import { createRouter } from '../router'
import { body, created, idParams, ok } from '../shapes'

export const payoutRequestRoutes = createRouter()

payoutRequestRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/payout-requests',
    summary: 'Ask for a payout. A parent pays it with `requestId` on POST /payouts',
    request: { body: body(payoutRequestInput) },
    responses: created(payoutRequestReply),
  }),
  async (c) => c.json(await requestPayout(c.var.caller, c.req.valid('json')), 201),
)

payoutRequestRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/payout-requests/{id}/decline',
    summary: 'Decline a pending request, with a reason',
    request: { params: idParams, body: body(declineInput) },
    responses: ok(payoutRequestReply),
  }),
  async (c) =>
    c.json(await declineRequest(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

payoutRequestRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/payout-requests/{id}/cancel',
    summary: "Cancel the caller's pending request",
    request: { params: idParams },
    responses: ok(payoutRequestReply),
  }),
  async (c) => c.json(await cancelRequest(c.var.caller, c.req.valid('param').id), 200),
)
