import { createRoute } from '@hono/zod-openapi'
import { occurrenceFilter, submissionInput } from '@tidyjar/api/inputs/occurrence'
import { z } from 'zod'
import { claimJob, giveBackJob } from '../../service/claims'
import { viewOccurrence, viewOccurrences } from '../../service/occurrences'
import { submitOccurrence } from '../../service/submissions'
import { takeBackSubmission } from '../../service/take-back'
import { forChildren, forMembers } from '../middleware/guards'
import { occurrenceReply } from '../replies/occurrence'
import { createRouter } from '../router'
import { idParams, listOf, ok, optionalBody } from '../shapes'

const occurrenceListReply = listOf(occurrenceReply).extend({
  pausedDays: z
    .array(z.iso.date())
    .optional()
    .describe('With `ahead`: which of today and the days ahead are paused for the child'),
})

export const occurrenceRoutes = createRouter()

occurrenceRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/children/{id}/occurrences',
    summary: "A child's occurrences by due date; without dates, what My Tasks shows today",
    request: {
      params: idParams,
      query: occurrenceFilter,
    },
    responses: ok(occurrenceListReply),
  }),
  async (c) =>
    c.json(await viewOccurrences(c.var.caller, c.req.valid('param').id, c.req.valid('query')), 200),
)

occurrenceRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/occurrences/{id}',
    summary: 'One occurrence',
    request: { params: idParams },
    responses: ok(occurrenceReply),
  }),
  async (c) => c.json(await viewOccurrence(c.var.caller, c.req.valid('param').id), 200),
)

occurrenceRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/occurrences/{id}/submit',
    summary: 'Send a task in for review',
    request: { params: idParams, body: optionalBody(submissionInput) },
    responses: ok(occurrenceReply),
  }),
  async (c) =>
    c.json(await submitOccurrence(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

occurrenceRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/occurrences/{id}/claim',
    summary: 'Claim an extra job',
    request: { params: idParams },
    responses: ok(occurrenceReply),
  }),
  async (c) => c.json(await claimJob(c.var.caller, c.req.valid('param').id), 200),
)

occurrenceRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/occurrences/{id}/give-back',
    summary: 'Offer a claimed job to its children again',
    request: { params: idParams },
    responses: ok(occurrenceReply),
  }),
  async (c) => c.json(await giveBackJob(c.var.caller, c.req.valid('param').id), 200),
)

occurrenceRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/occurrences/{id}/take-back',
    summary: 'Withdraw a submission that has not been reviewed, and delete its media',
    request: { params: idParams },
    responses: ok(occurrenceReply),
  }),
  async (c) => c.json(await takeBackSubmission(c.var.caller, c.req.valid('param').id), 200),
)
