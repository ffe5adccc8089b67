import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'

/** Serves the exported browser app. Any path that is no file is one of its screens. */
export function createSite(root: string): Hono {
  return new Hono().get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }))
}
