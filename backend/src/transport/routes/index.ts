import { createRouter } from '../router'
import { authRoutes } from './auth'
import { childRoutes } from './children'
import { coParentRoutes } from './co-parents'
import { decisionRoutes } from './decisions'
import { familyRoutes } from './family'
import { ledgerRoutes } from './ledger'
import { occurrenceRoutes } from './occurrences'
import { serverInfoRoutes } from './server-info'
import { taskRoutes } from './tasks'

const RESOURCES = [
  authRoutes,
  childRoutes,
  coParentRoutes,
  decisionRoutes,
  familyRoutes,
  ledgerRoutes,
  occurrenceRoutes,
  serverInfoRoutes,
  taskRoutes,
]

export const routes = createRouter()

for (const resource of RESOURCES) routes.route('/', resource)
