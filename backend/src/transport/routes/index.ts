import { createRouter } from '../router'
import { activityRoutes } from './activity'
import { allowanceRoutes } from './allowances'
import { authRoutes } from './auth'
import { childRoutes } from './children'
import { coParentRoutes } from './co-parents'
import { decisionRoutes } from './decisions'
import { deviceRoutes } from './devices'
import { familyRoutes } from './family'
import { goalRoutes } from './goals'
import { interestRoutes } from './interest'
import { jarRoutes } from './jars'
import { ledgerRoutes } from './ledger'
import { meRoutes } from './me'
import { notificationRoutes } from './notifications'
import { occurrenceRoutes } from './occurrences'
import { pauseRoutes } from './pauses'
import { paymentHandleRoutes } from './payment-handles'
import { payoutRequestRoutes } from './payout-requests'
import { privacyRoutes } from './privacy'
import { proofRoutes } from './proofs'
import { serverInfoRoutes } from './server-info'
import { streakRoutes } from './streaks'
import { taskRoutes } from './tasks'
import { weekRoutes } from './week'

const RESOURCES = [
  activityRoutes,
  allowanceRoutes,
  authRoutes,
  childRoutes,
  coParentRoutes,
  decisionRoutes,
  deviceRoutes,
  familyRoutes,
  goalRoutes,
  interestRoutes,
  jarRoutes,
  ledgerRoutes,
  meRoutes,
  notificationRoutes,
  occurrenceRoutes,
  pauseRoutes,
  paymentHandleRoutes,
  payoutRequestRoutes,
  privacyRoutes,
  proofRoutes,
  serverInfoRoutes,
  streakRoutes,
  taskRoutes,
  weekRoutes,
]

export const routes = createRouter()

for (const resource of RESOURCES) routes.route('/', resource)
