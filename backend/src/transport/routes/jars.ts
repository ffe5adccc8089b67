import { createRoute } from '@hono/zod-openapi'
import { jarsInput, jarTransferInput } from '@tidyjar/api/inputs/jars'
import { disableJars, setJars, transferBetweenJars } from '../../service/jars'
import { forParents } from '../middleware/guards'
import { childReply } from '../replies/child'
import { ledgerEntryReply } from '../replies/ledger-entry'
import { createRouter } from '../router'
import { body, created, idParams, noContent, ok } from '../shapes'

export const jarRoutes = createRouter()

jarRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'put',
    path: '/children/{id}/jars',
    summary: "Enable a child's jars, or change how later earnings are split",
    request: { params: idParams, body: body(jarsInput) },
    responses: ok(childReply),
  }),
  async (c) =>
    c.json(await setJars(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)

jarRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/children/{id}/jars',
    summary: "Disable a child's jars, keeping the balance",
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await disableJars(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)

jarRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/children/{id}/jar-transfers',
    summary: "Move money between a child's jars",
    request: { params: idParams, body: body(jarTransferInput) },
    responses: created(ledgerEntryReply),
  }),
  async (c) =>
    c.json(
      await transferBetweenJars(c.var.caller, c.req.valid('param').id, c.req.valid('json')),
      201,
    ),
)
