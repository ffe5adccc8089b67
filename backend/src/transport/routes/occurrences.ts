import { createRoute } from '@hono/zod-openapi'
import { occurrenceFilter, submissionInput } from '@tidyjar/api/inputs/occurrence'
import { submitOccurrence, viewOccurrence, viewOccurrences } from '../../service/occurrences'
import { forChildren, forMembers } from '../middleware/guards'
import { occurrenceReply } from '../replies/occurrence'
import { createRouter } from '../router'
import { idParams, listOf, ok, optionalBody } from '../shapes'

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
    responses: ok(listOf(occurrenceReply)),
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
