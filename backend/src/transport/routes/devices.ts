import { createRoute } from '@hono/zod-openapi'
import { DEVICE_KINDS, deviceIdField, handOverInput } from '@tidyjar/api/inputs/auth'
import { z } from 'zod'
import { handOverDevice, signOutDevice, viewDevices } from '../../service/devices'
import { forParents } from '../middleware/guards'
import { signInReply } from '../replies/sign-in'
import { createRouter } from '../router'
import { body, idParams, listOf, noContent, ok } from '../shapes'

const deviceReply = z
  .object({
    deviceId: z.string(),
    deviceKind: z.enum(DEVICE_KINDS).nullable(),
    handedOverBy: z.uuid().nullable().describe('The parent whose own device this is'),
    lastUsedAt: z.iso.datetime().describe('Its last token renewal, so up to 15 minutes behind'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Device' })

export const deviceRoutes = createRouter()

deviceRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'get',
    path: '/children/{id}/devices',
    summary: 'The devices on which a child is signed in',
    request: { params: idParams },
    responses: ok(listOf(deviceReply)),
  }),
  async (c) => c.json(await viewDevices(c.var.caller, c.req.valid('param').id), 200),
)

deviceRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/children/{id}/devices/{deviceId}',
    summary: 'Sign a device out, and end the code that it joined with',
    request: { params: idParams.extend({ deviceId: deviceIdField }) },
    responses: noContent,
  }),
  async (c) => {
    const { id, deviceId } = c.req.valid('param')
    await signOutDevice(c.var.caller, id, deviceId)
    return c.body(null, 204)
  },
)

deviceRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'post',
    path: '/children/{id}/hand-over',
    summary: "Sign the child in on the calling parent's device",
    request: { params: idParams, body: body(handOverInput) },
    responses: ok(signInReply),
  }),
  async (c) =>
    c.json(await handOverDevice(c.var.caller, c.req.valid('param').id, c.req.valid('json')), 200),
)
