import { createRoute } from '@hono/zod-openapi'
import { deletionInput } from '@tidyjar/api/inputs/privacy'
import { deleteAccount, deleteChild, deleteFamily } from '../../service/deletion'
import { exportFamily } from '../../service/export'
import { forAccounts, forParents } from '../middleware/guards'
import { createRouter } from '../router'
import { body, idParams, noContent } from '../shapes'

export const privacyRoutes = createRouter()

privacyRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/family/export',
    summary: "All the family's data and media",
    responses: {
      200: {
        description: 'A ZIP with family.json, ledger.csv and media/',
        content: { 'application/zip': { schema: { type: 'string', format: 'binary' } } },
      },
    },
  }),
  async (c) =>
    c.body(await exportFamily(c.var.caller), 200, {
      'Content-Type': 'application/zip',
      'Content-Disposition': `attachment; filename="tidyjar-${c.var.caller.calendar.today}.zip"`,
    }),
)

privacyRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/children/{id}',
    summary: 'Delete a child with all their data',
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await deleteChild(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)

privacyRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/family',
    summary: "Delete the family; its parents' accounts remain, signed out",
    request: { body: body(deletionInput) },
    responses: noContent,
  }),
  async (c) => {
    await deleteFamily(c.var.caller, c.req.valid('json').password)
    return c.body(null, 204)
  },
)

privacyRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'delete',
    path: '/me',
    summary: 'Delete this account, and the family if it has no other parent',
    request: { body: body(deletionInput) },
    responses: noContent,
  }),
  async (c) => {
    await deleteAccount(c.var.caller, c.req.valid('json').password)
    return c.body(null, 204)
  },
)
