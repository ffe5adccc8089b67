import { createRoute } from '@hono/zod-openapi'
import { streakRuleInput } from '@tidyjar/api/inputs/streak-rule'
import {
  addStreakRule,
  editStreakRule,
  removeStreakRule,
  viewStreakRules,
} from '../../service/streak-rules'
import { viewStreak } from '../../service/streak-view'
import { forMembers, forParents } from '../middleware/guards'
import { streakReply, streakRuleReply } from '../replies/streak'
import { createRouter } from '../router'
import { body, created, idParams, listOf, noContent, ok } from '../shapes'

export const streakRoutes = createRouter()

streakRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/children/{id}/streak',
    summary: "A child's streak, the last weeks day by day, and the next bonuses",
    request: { params: idParams },
    responses: ok(streakReply),
  }),
  async (c) => c.json(await viewStreak(c.var.caller, c.req.valid('param').id), 200),
)

streakRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/streak-rules',
    summary: "The family's streak rules, shortest first",
    responses: ok(listOf(streakRuleReply)),
  }),
  async (c) => c.json(await viewStreakRules(c.var.caller), 200),
)

streakRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/streak-rules',
    summary: 'Add a streak rule, which pays from today on',
    request: { body: body(streakRuleInput) },
    responses: created(streakRuleReply),
  }),
  async (c) => c.json(await addStreakRule(c.var.caller, c.req.valid('json')), 201),
)

streakRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'patch',
    path: '/streak-rules/{id}',
    summary: 'Edit a streak rule. It pays for no past day, and for no day twice',
    request: { params: idParams, body: body(streakRuleInput.partial()) },
    responses: ok(streakRuleReply),
  }),
  async (c) =>
    c.json(await editStreakRule(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

streakRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/streak-rules/{id}',
    summary: 'Remove a streak rule. What it paid stays paid',
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await removeStreakRule(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)
