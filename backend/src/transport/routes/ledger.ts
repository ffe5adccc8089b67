import { createRoute } from '@hono/zod-openapi'
import { idField } from '@tidyjar/api/inputs/fields'
import { adjustmentInput, payoutInput } from '@tidyjar/api/inputs/ledger'
import { z } from 'zod'
import { adjustBalance, viewLedger } from '../../service/ledger'
import { viewMoneySummary } from '../../service/money-summary'
import { recordPayout } from '../../service/payouts'
import { forMembers, forParents } from '../middleware/guards'
import { ledgerEntryReply } from '../replies/ledger-entry'
import { moneySummaryReply } from '../replies/money-summary'
import { createRouter } from '../router'
import { body, created, cursorQuery, idParams, listOf, ok } from '../shapes'

// Nothing else tells a repeated payout or adjustment from a second one.
const requiredKey = z.object({ 'idempotency-key': idField })

export const ledgerRoutes = createRouter()

ledgerRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/children/{id}/ledger',
    summary: "A child's ledger, newest first",
    request: { params: idParams, query: cursorQuery },
    responses: ok(listOf(ledgerEntryReply).meta({ id: 'Ledger' })),
  }),
  async (c) =>
    c.json(
      await viewLedger(c.var.caller, c.req.valid('param').id, c.req.valid('query').cursor),
      200,
    ),
)

ledgerRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/children/{id}/money',
    summary: "A child's earnings by week, allowance, goals and interest",
    request: { params: idParams },
    responses: ok(moneySummaryReply),
  }),
  async (c) => c.json(await viewMoneySummary(c.var.caller, c.req.valid('param').id), 200),
)

ledgerRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/payouts',
    summary: 'Record money that a parent handed over',
    request: { headers: requiredKey, body: body(payoutInput) },
    responses: created(ledgerEntryReply),
  }),
  async (c) => c.json(await recordPayout(c.var.caller, c.req.valid('json')), 201),
)

ledgerRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/adjustments',
    summary: 'Add to a balance or take from it, with a note',
    request: { headers: requiredKey, body: body(adjustmentInput) },
    responses: created(ledgerEntryReply),
  }),
  async (c) => c.json(await adjustBalance(c.var.caller, c.req.valid('json')), 201),
)
