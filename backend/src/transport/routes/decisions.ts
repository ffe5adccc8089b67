import { createRoute } from '@hono/zod-openapi'
import {
  approvalInput,
  bulkApprovalInput,
  decisionInput,
  rejectionInput,
  SKIP_REASONS,
  undoInput,
} from '@tidyjar/api/inputs/decision'
import { z } from 'zod'
import { approveSubmissions } from '../../service/bulk-approval'
import { approve, excuse, markDone, reject, viewReviews } from '../../service/decisions'
import { undo } from '../../service/undo'
import { forParents } from '../middleware/guards'
import { occurrenceReply } from '../replies/occurrence'
import { createRouter } from '../router'
import { body, cursorQuery, idParams, listOf, ok, optionalBody } from '../shapes'

const bulkApprovalReply = z
  .object({
    approved: z.array(occurrenceReply),
    skipped: z.array(z.object({ id: z.uuid(), reason: z.enum(SKIP_REASONS) })),
  })
  .meta({ id: 'BulkApproval' })

export const decisionRoutes = createRouter()

decisionRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/reviews',
    summary: 'The submissions that wait, oldest first',
    request: { query: cursorQuery },
    responses: ok(listOf(occurrenceReply).extend({ total: z.int() }).meta({ id: 'ReviewQueue' })),
  }),
  async (c) => c.json(await viewReviews(c.var.caller, c.req.valid('query').cursor), 200),
)

decisionRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/reviews/approve',
    summary: 'Approve several submissions, skipping those that changed since the parent saw them',
    request: { body: body(bulkApprovalInput) },
    responses: ok(bulkApprovalReply),
  }),
  async (c) => c.json(await approveSubmissions(c.var.caller, c.req.valid('json')), 200),
)

decisionRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/occurrences/{id}/approve',
    summary: 'Approve a submission and pay its reward, once',
    request: { params: idParams, body: optionalBody(approvalInput) },
    responses: ok(occurrenceReply),
  }),
  async (c) =>
    c.json(await approve(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

decisionRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/occurrences/{id}/reject',
    summary: 'Send a submission back, with a reason',
    request: { params: idParams, body: body(rejectionInput) },
    responses: ok(occurrenceReply),
  }),
  async (c) =>
    c.json(await reject(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

decisionRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/occurrences/{id}/mark-done',
    summary: 'Approve and pay a task that is to do, rejected or missed',
    request: { params: idParams, body: optionalBody(decisionInput) },
    responses: ok(occurrenceReply),
  }),
  async (c) =>
    c.json(await markDone(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

decisionRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/occurrences/{id}/excuse',
    summary: 'Excuse a task: no pay, and no effect on the streak',
    request: { params: idParams, body: optionalBody(decisionInput) },
    responses: ok(occurrenceReply),
  }),
  async (c) =>
    c.json(await excuse(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

decisionRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/occurrences/{id}/undo',
    summary: 'Undo the decision that stands, within 7 days',
    request: { params: idParams, body: optionalBody(undoInput) },
    responses: ok(occurrenceReply),
  }),
  async (c) => c.json(await undo(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)
