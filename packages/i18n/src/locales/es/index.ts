import account from './account.json' with { type: 'json' }
import activity from './activity.json' with { type: 'json' }
import allowance from './allowance.json' with { type: 'json' }
import auth from './auth.json' with { type: 'json' }
import capture from './capture.json' with { type: 'json' }
import childDetail from './child-detail.json' with { type: 'json' }
import children from './children.json' with { type: 'json' }
import coParent from './co-parent.json' with { type: 'json' }
import common from './common.json' with { type: 'json' }
import connection from './connection.json' with { type: 'json' }
import dashboard from './dashboard.json' with { type: 'json' }
import dataExport from './data-export.json' with { type: 'json' }
import dateTime from './date-time.json' with { type: 'json' }
import deletion from './deletion.json' with { type: 'json' }
import family from './family.json' with { type: 'json' }
import fields from './fields.json' with { type: 'json' }
import goals from './goals.json' with { type: 'json' }
import handOver from './hand-over.json' with { type: 'json' }
import ideas from './ideas.json' with { type: 'json' }
import interest from './interest.json' with { type: 'json' }
import jars from './jars.json' with { type: 'json' }
import keypad from './keypad.json' with { type: 'json' }
import ledger from './ledger.json' with { type: 'json' }
import myMoney from './my-money.json' with { type: 'json' }
import myTasks from './my-tasks.json' with { type: 'json' }
import notifications from './notifications.json' with { type: 'json' }
import pauses from './pauses.json' with { type: 'json' }
import payoutRequests from './payout-requests.json' with { type: 'json' }
import payout from './payout.json' with { type: 'json' }
import privacy from './privacy.json' with { type: 'json' }
import proofs from './proofs.json' with { type: 'json' }
import review from './review.json' with { type: 'json' }
import savings from './savings.json' with { type: 'json' }
import schedule from './schedule.json' with { type: 'json' }
import server from './server.json' with { type: 'json' }
import settings from './settings.json' with { type: 'json' }
import sharedDevice from './shared-device.json' with { type: 'json' }
import streaks from './streaks.json' with { type: 'json' }
import taskIcons from './task-icons.json' with { type: 'json' }
import tasks from './tasks.json' with { type: 'json' }
import uploads from './uploads.json' with { type: 'json' }
import week from './week.json' with { type: 'json' }

export const es = {
  account,
  activity,
  allowance,
  auth,
  capture,
  childDetail,
  children,
  coParent,
  common,
  connection,
  dashboard,
  dataExport,
  dateTime,
  deletion,
  family,
  fields,
  goals,
  handOver,
  ideas,
  interest,
  jars,
  keypad,
  ledger,
  myMoney,
  myTasks,
  notifications,
  pauses,
  payoutRequests,
  payout,
  privacy,
  proofs,
  review,
  savings,
  schedule,
  server,
  settings,
  sharedDevice,
  streaks,
  taskIcons,
  tasks,
  uploads,
  week,
}
