import { createRouter } from '../router'
import { allowanceRoutes } from './allowances'
import { authRoutes } from './auth'
import { childRoutes } from './children'
import { coParentRoutes } from './co-parents'
import { decisionRoutes } from './decisions'
import { familyRoutes } from './family'
import { ledgerRoutes } from './ledger'
import { occurrenceRoutes } from './occurrences'
import { paymentHandleRoutes } from './payment-handles'
import { serverInfoRoutes } from './server-info'
import { taskRoutes } from './tasks'

const RESOURCES = [
  allowanceRoutes,
  authRoutes,
  childRoutes,
  coParentRoutes,
  decisionRoutes,
  familyRoutes,
  ledgerRoutes,
  occurrenceRoutes,
  paymentHandleRoutes,
  serverInfoRoutes,
  taskRoutes,
]

export const routes = createRouter()

for (const resource of RESOURCES) routes.route('/', resource)
