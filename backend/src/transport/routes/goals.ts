import { createRoute } from '@hono/zod-openapi'
import { goalInput, goalPatch } from '@tidyjar/api/inputs/goal'
import { addGoal, editGoal, prioritizeGoal, removeGoal } from '../../service/goals'
import { forMembers } from '../middleware/guards'
import { goalReply } from '../replies/goal'
import { createRouter } from '../router'
import { body, created, idParams, noContent, ok } from '../shapes'

export const goalRoutes = createRouter()

goalRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'post',
    path: '/children/{id}/goals',
    summary: 'Add a savings goal, last in the fill order',
    request: { params: idParams, body: body(goalInput) },
    responses: created(goalReply),
  }),
  async (c) =>
    c.json(await addGoal(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 201),
)

goalRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'patch',
    path: '/goals/{id}',
    summary: 'Edit an open goal',
    request: { params: idParams, body: body(goalPatch) },
    responses: ok(goalReply),
  }),
  async (c) =>
    c.json(await editGoal(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

goalRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'post',
    path: '/goals/{id}/prioritize',
    summary: 'Move a goal to the front of the fill order',
    request: { params: idParams },
    responses: ok(goalReply),
  }),
  async (c) => c.json(await prioritizeGoal(c.var.caller, c.req.valid('param').id), 200),
)

goalRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'delete',
    path: '/goals/{id}',
    summary: 'Remove an open goal, keeping its money',
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await removeGoal(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)
