const { join } = require('node:path')
const { generateSW } = require('workbox-build')

const site = join(__dirname, '../dist/web')

generateSW({
  globDirectory: site,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
  // The default would leave out the fonts, whose exported paths contain `node_modules`.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  swDest: join(site, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  // The chart's engine is large, so only a device that has drawn a chart keeps it.
  runtimeCaching: [
    {
      urlPattern: /\/assets\/.+\.wasm$/,
      handler: 'CacheFirst',
      options: { cacheName: 'chart-engine', expiration: { maxEntries: 1 } },
    },
  ],
}).then(({ warnings }) => {
  // A skipped file is only a warning to Workbox, but the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
})
