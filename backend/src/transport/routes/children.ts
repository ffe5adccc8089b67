import { createRoute } from '@hono/zod-openapi'
import { childInput, childPatch, codeDelivery } from '@tidyjar/api/inputs/child'
import { z } from 'zod'
import { addChild, editChild } from '../../service/children'
import { renewJoinCode, sendJoinCode } from '../../service/join-codes'
import { forParents } from '../middleware/guards'
import { childReply } from '../replies/child'
import { createRouter } from '../router'
import { body, created, idParams, noContent, ok } from '../shapes'

const joinCodeReply = z
  .object({ code: z.string(), expiresAt: z.iso.datetime() })
  .meta({ id: 'JoinCode' })

export const childRoutes = createRouter()

childRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/children',
    summary: 'Add a child',
    request: { body: body(childInput) },
    responses: created(childReply.and(z.object({ joinCode: joinCodeReply }))),
  }),
  async (c) => c.json(await addChild(c.var.caller, c.req.valid('json')), 201),
)

childRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/children/{id}/join-code',
    summary: 'Make a join code, which ends the earlier one',
    request: { params: idParams },
    responses: created(joinCodeReply),
  }),
  async (c) => c.json(await renewJoinCode(c.var.caller, c.req.valid('param').id), 201),
)

childRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/children/{id}/join-code/send',
    summary: "Send the child's unused join code by e-mail or SMS",
    request: { params: idParams, body: body(codeDelivery) },
    responses: noContent,
  }),
  async (c) => {
    await sendJoinCode(c.var.caller, c.req.valid('param').id, c.req.valid('json'))
    return c.body(null, 204)
  },
)

childRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'patch',
    path: '/children/{id}',
    summary: "Change a child's name, color or PIN, or stop or resume collecting",
    request: { params: idParams, body: body(childPatch) },
    responses: ok(childReply),
  }),
  async (c) =>
    c.json(await editChild(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)
