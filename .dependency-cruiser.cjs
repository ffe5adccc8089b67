const APP = '^apps/mobile/src'
const SERVER = '^backend/src'
const LAYERS = ['app', 'lazy-screens', 'pages', 'widgets', 'features', 'entities', 'shared']
const SLICED = '(pages|widgets|features|entities)'

const forbid = (name, from, to) => ({ name, severity: 'error', from, to })

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        `${layer}-imports-downward`,
        { path: `${APP}/${layer}/` },
        { path: `${APP}/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid(
      'slices-keep-apart',
      { path: `${APP}/${SLICED}/([^/]+)/` },
      { path: `${APP}/$1/`, pathNot: `${APP}/$1/$2/` },
    ),
    forbid(
      'slices-open-by-index',
      { path: `${APP}/([^/]+)/([^/]+)` },
      { path: `${APP}/${SLICED}/[^/]+/(?!index\\.ts$)`, pathNot: `${APP}/$1/$2/` },
    ),
    forbid(
      'screens-never-call-the-api',
      { path: `${APP}/(app|pages|widgets)/` },
      { path: `${APP}/shared/api/client` },
    ),

    forbid(
      'edges-go-through-services',
      { path: `${SERVER}/(transport|jobs)/` },
      { path: `${SERVER}/repository/` },
    ),
    forbid(
      'services-import-downward',
      { path: `${SERVER}/service/` },
      { path: `${SERVER}/(transport|jobs)/|node_modules/(hono|drizzle-orm|pg)/` },
    ),
    forbid(
      'lower-layers-import-downward',
      { path: `${SERVER}/(repository|mail|media|crypto)/` },
      { path: `${SERVER}/(transport|jobs|service)/` },
    ),
    forbid(
      'domain-does-no-io',
      { path: `${SERVER}/domain/` },
      { pathNot: `${SERVER}/domain/|^packages/` },
    ),

    forbid('packages-stand-alone', { path: '^packages/' }, { path: '^(apps|backend)/' }),
    forbid(
      'app-and-server-keep-apart',
      { path: '^(apps|backend)/' },
      { path: '^(apps|backend)/', pathNot: '^$1/' },
    ),
    forbid(
      'no-stand-ins-in-the-product',
      { path: '^(apps|backend|packages)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbid(
      'date-fns-stays-in-dates',
      { pathNot: '^packages/dates/' },
      { path: 'node_modules/@?date-fns/' },
    ),
    forbid('imports-resolve', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: ['\\.test\\.tsx?$', '^(apps/mobile|backend)/dist/'],
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
}
