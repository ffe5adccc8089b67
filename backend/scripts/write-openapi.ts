import { writeFile } from 'node:fs/promises'
import { z } from 'zod'
import { errorReply } from '../src/transport/error-map'
import { routes } from '../src/transport/routes'

const registry = routes.openAPIRegistry
registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' })

// What holds for every route is added here, so that no route has to repeat it.
for (const definition of registry.definitions) {
  if (definition.type !== 'route') continue
  const { route } = definition
  route.responses = {
    ...route.responses,
    default: {
      description: 'Refused or failed',
      content: { 'application/json': { schema: errorReply } },
    },
  }
  if (route.method === 'post' && route.security) {
    route.request = {
      headers: z.object({ 'idempotency-key': z.uuid().optional() }),
      ...route.request,
    }
  }
}

const document = routes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Tidyjar', version: '1' },
  servers: [{ url: '/api' }],
})

await writeFile(
  new URL('../../docs/api/openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
)
