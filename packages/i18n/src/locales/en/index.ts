import account from './account.json'
import activity from './activity.json'
import auth from './auth.json'
import bonuses from './bonuses.json'
import childDetail from './child-detail.json'
import children from './children.json'
import common from './common.json'
import dashboard from './dashboard.json'
import family from './family.json'
import fields from './fields.json'
import goals from './goals.json'
import ideas from './ideas.json'
import live from './live.json'
import money from './money.json'
import myTasks from './my-tasks.json'
import offline from './offline.json'
import pauses from './pauses.json'
import payout from './payout.json'
import privacy from './privacy.json'
import proof from './proof.json'
import review from './review.json'
import saving from './saving.json'
import settings from './settings.json'
import sharing from './sharing.json'
import tasks from './tasks.json'
import week from './week.json'

export const en = {
  account,
  activity,
  auth,
  bonuses,
  childDetail,
  children,
  common,
  dashboard,
  family,
  fields,
  goals,
  ideas,
  live,
  money,
  myTasks,
  offline,
  pauses,
  payout,
  privacy,
  proof,
  review,
  saving,
  settings,
  sharing,
  tasks,
  week,
}
