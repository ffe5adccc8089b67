import { createRoute } from '@hono/zod-openapi'
import { notificationPatch } from '@tidyjar/api/inputs/notification'
import { streamSSE } from 'hono/streaming'
import { z } from 'zod'
import { watchFamily } from '../../service/live-events'
import {
  changeNotificationSettings,
  viewNotificationSettings,
} from '../../service/notification-settings'
import { forAccounts, forMembers } from '../middleware/guards'
import { createRouter } from '../router'
import { body, ok } from '../shapes'

const settingsReply = notificationPatch.required().meta({ id: 'NotificationSettings' })

export const notificationRoutes = createRouter()

notificationRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/events',
    summary: 'Server-sent events that say when to refetch',
    responses: {
      200: {
        description: '`ready` once, then a `change` with the `childIds` that it concerns',
        content: { 'text/event-stream': { schema: z.string() } },
      },
    },
  }),
  (c) => {
    const { caller } = c.var
    // Hono answers HEAD with this handler and drops the body, whose stream would then never end.
    if (c.req.method === 'HEAD') return c.newResponse(null)
    // Otherwise nginx holds events back until its buffer is full.
    c.header('X-Accel-Buffering', 'no')
    return streamSSE(c, async (stream) => {
      try {
        for await (const event of watchFamily(caller, c.req.raw.signal)) {
          if (event === 'heartbeat') await stream.write(':\n\n')
          else
            await stream.writeSSE({
              event: event.name,
              data: JSON.stringify({ childIds: event.childIds }),
            })
        }
      } catch (err) {
        // Hono would print the error unscrubbed.
        caller.runtime.logger.warn({ err }, 'event stream failed')
      }
    })
  },
)

notificationRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'get',
    path: '/me/notifications',
    summary: 'How this parent is told of submissions',
    responses: ok(settingsReply),
  }),
  async (c) => c.json(await viewNotificationSettings(c.var.caller), 200),
)

notificationRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'patch',
    path: '/me/notifications',
    summary: "Turn e-mail or push on or off, or record the device's push token",
    request: { body: body(notificationPatch) },
    responses: ok(settingsReply),
  }),
  async (c) => c.json(await changeNotificationSettings(c.var.caller, c.req.valid('json')), 200),
)
