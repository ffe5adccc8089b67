import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'
import { createMiddleware } from 'hono/factory'
import { secureHeaders } from 'hono/secure-headers'

/** Expo puts a content hash into the name of every bundle and asset. */
const HASHED_FILE = /^\/(_expo|assets)\/.*[0-9a-f]{32}/
const FILE_EXTENSION = /\.\w+$/

const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    // WebAssembly draws the chart and reads QR codes.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web and expo-font insert style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ['blob:'],
    connectSrc: ["'self'", 'blob:'],
    fontSrc: ["'self'"],
    manifestSrc: ["'self'"],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
  permissionsPolicy: {
    camera: ['self'],
    microphone: ['self'],
    geolocation: [],
    payment: [],
    usb: [],
  },
  // Without `includeSubDomains`: the operator's other hosts may not have HTTPS.
  strictTransportSecurity: 'max-age=31536000',
  xFrameOptions: 'DENY',
})

const setCacheHeaders = createMiddleware(async (c, next) => {
  await next()
  const isImmutable = c.res.ok && HASHED_FILE.test(c.req.path)
  c.res.headers.set(
    'Cache-Control',
    isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
  )
  c.res.headers.set('Vary', 'Accept-Encoding')
})

/** Answering with index.html would get that page cached in place of the missing script. */
const rejectMissingFile = createMiddleware(async (c, next) =>
  FILE_EXTENSION.test(c.req.path) ? c.notFound() : next(),
)

/** Serves the browser app exported to `root`. A path without a file extension is an app route. */
export function createSite(root: string): Hono {
  return new Hono().get(
    '*',
    setSecurityHeaders,
    setCacheHeaders,
    serveStatic({ root, precompressed: true }),
    rejectMissingFile,
    serveStatic({ root, precompressed: true, path: 'index.html' }),
  )
}
