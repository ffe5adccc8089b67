import { createRoute } from '@hono/zod-openapi'
import { viewLedger } from '../../service/ledger'
import { forMembers } from '../middleware/guards'
import { ledgerEntryReply } from '../replies/ledger-entry'
import { createRouter } from '../router'
import { cursorQuery, idParams, listOf, ok } from '../shapes'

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
