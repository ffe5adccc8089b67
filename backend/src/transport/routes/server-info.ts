import { createRoute } from '@hono/zod-openapi'
import { z } from 'zod'
import { checkHealth, viewServerInfo } from '../../service/server-info'
import { createRouter } from '../router'
import { ok } from '../shapes'

export const serverInfoRoutes = createRouter()

serverInfoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    summary: 'Answers 200 while the server can take calls, and 503 without its database',
    responses: ok(z.object({ status: z.literal('ok') })),
  }),
  async (c) => {
    await checkHealth(c.var.visitor)
    return c.json({ status: 'ok' as const }, 200)
  },
)

serverInfoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/server',
    summary: 'Who runs this server, and what it can send',
    responses: ok(
      z.object({ operatorContact: z.string(), canSendSms: z.boolean() }).meta({ id: 'ServerInfo' }),
    ),
  }),
  (c) => c.json(viewServerInfo(c.var.visitor), 200),
)
