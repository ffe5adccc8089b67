import { createRoute } from '@hono/zod-openapi'
import { acceptInviteInput, inviteInput } from '@tidyjar/api/inputs/family'
import { z } from 'zod'
import { removeParent, viewParents } from '../../service/co-parents'
import { acceptInvite, cancelInvite, inviteParent, openInvites } from '../../service/invites'
import { forAccounts, forParents } from '../middleware/guards'
import { familyReply } from '../replies/family'
import { parentReply } from '../replies/parent'
import { createRouter } from '../router'
import { body, created, idParams, listOf, noContent, ok } from '../shapes'

const inviteReply = z
  .object({ id: z.uuid(), email: z.string(), expiresAt: z.iso.datetime() })
  .meta({ id: 'Invite' })

export const coParentRoutes = createRouter()

coParentRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/family/invites',
    summary: 'Invite a second parent by e-mail',
    request: { body: body(inviteInput) },
    responses: created(inviteReply.and(z.object({ code: z.string() }))),
  }),
  async (c) => c.json(await inviteParent(c.var.caller, c.req.valid('json').email), 201),
)

coParentRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/family/invites',
    summary: 'The invites that can still be accepted',
    responses: ok(listOf(inviteReply)),
  }),
  async (c) => c.json({ items: await openInvites(c.var.caller), nextCursor: null }, 200),
)

coParentRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/family/invites/{id}',
    summary: 'Cancel an invite',
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await cancelInvite(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)

coParentRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'post',
    path: '/family/invites/accept',
    summary: "Join a family by an invite to the caller's address",
    request: { body: body(acceptInviteInput) },
    responses: ok(familyReply),
  }),
  async (c) => c.json(await acceptInvite(c.var.caller, c.req.valid('json').code), 200),
)

coParentRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/family/parents',
    summary: "The family's parents",
    responses: ok(listOf(parentReply)),
  }),
  async (c) => c.json({ items: await viewParents(c.var.caller), nextCursor: null }, 200),
)

coParentRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/family/parents/{id}',
    summary: "Remove the other parent or, with the caller's own id, leave the family",
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await removeParent(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)
