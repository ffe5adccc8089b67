import { createRoute } from '@hono/zod-openapi'
import { consentInput, familyInput, familyPatch } from '@tidyjar/api/inputs/family'
import { z } from 'zod'
import { giveConsent, resendConsentCode } from '../../service/consent'
import { createFamily, editFamily, viewCurrency } from '../../service/families'
import { viewFamily } from '../../service/family-view'
import { forAccounts, forMembers, forParents } from '../middleware/guards'
import { familyReply } from '../replies/family'
import { createRouter } from '../router'
import { body, created, noContent, ok } from '../shapes'

export const familyRoutes = createRouter()

familyRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'post',
    path: '/family',
    summary: 'Create a family, and mail the consent code',
    request: { body: body(familyInput) },
    responses: created(familyReply),
  }),
  async (c) => c.json(await createFamily(c.var.caller, c.req.valid('json')), 201),
)

familyRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/family',
    summary: 'The family with its children; a child sees only itself',
    responses: ok(familyReply),
  }),
  async (c) => c.json(await viewFamily(c.var.caller), 200),
)

familyRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'patch',
    path: '/family',
    summary: "Change the family's settings",
    request: { body: body(familyPatch) },
    responses: ok(familyReply),
  }),
  async (c) => c.json(await editFamily(c.var.caller, c.req.valid('json')), 200),
)

familyRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/family/consent',
    summary: 'Record consent by the mailed code',
    request: { body: body(consentInput) },
    responses: ok(familyReply),
  }),
  async (c) => c.json(await giveConsent(c.var.caller, c.req.valid('json').code), 200),
)

familyRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/family/consent/resend',
    summary: 'Mail a new consent code',
    responses: noContent,
  }),
  async (c) => {
    await resendConsentCode(c.var.caller)
    return c.body(null, 204)
  },
)

familyRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/family/currency',
    summary: 'The currency, and whether a ledger entry has fixed it',
    responses: ok(z.object({ currency: z.string(), fixed: z.boolean() })),
  }),
  async (c) => c.json(await viewCurrency(c.var.caller), 200),
)
