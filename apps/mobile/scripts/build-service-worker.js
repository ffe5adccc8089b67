const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { join } = require('node:path')
const { generateSW } = require('workbox-build')

const site = process.argv[2] ?? join(__dirname, '../dist/web')

/**
 * During a rolling deploy, another server may answer with another version's index.html. The
 * integrity check then fails the install, which the browser retries later.
 */
function addPageIntegrity(entries) {
  const page = readFileSync(join(site, 'index.html'))
  const integrity = `sha256-${createHash('sha256').update(page).digest('base64')}`
  return {
    manifest: entries.map((entry) =>
      entry.url === 'index.html' ? { ...entry, integrity } : entry,
    ),
  }
}

generateSW({
  globDirectory: site,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
  // The default would leave out the fonts, whose exported paths contain `node_modules`.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  manifestTransforms: [addPageIntegrity],
  swDest: join(site, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  // The chart's and the QR reader's WebAssembly is large, so it is cached only after its first use.
  runtimeCaching: [
    {
      urlPattern: /\/assets\/.+\.wasm$/,
      handler: 'CacheFirst',
      options: { cacheName: 'webassembly', expiration: { maxEntries: 2 } },
    },
  ],
}).then(({ warnings }) => {
  // A skipped file is only a warning to Workbox, but the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
})
