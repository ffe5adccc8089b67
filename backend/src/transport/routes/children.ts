import { createRoute } from '@hono/zod-openapi'
import { childInput } from '@tidyjar/api/inputs/child'
import { z } from 'zod'
import { addChild, renewJoinCode } from '../../service/children'
import { forParents } from '../middleware/guards'
import { childReply } from '../replies/child'
import { createRouter } from '../router'
import { body, created, idParams } from '../shapes'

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
