import account from './account.json' with { type: 'json' }
import auth from './auth.json' with { type: 'json' }
import children from './children.json' with { type: 'json' }
import coParent from './co-parent.json' with { type: 'json' }
import common from './common.json' with { type: 'json' }
import dashboard from './dashboard.json' with { type: 'json' }
import family from './family.json' with { type: 'json' }
import fields from './fields.json' with { type: 'json' }
import myTasks from './my-tasks.json' with { type: 'json' }
import privacy from './privacy.json' with { type: 'json' }
import review from './review.json' with { type: 'json' }
import tasks from './tasks.json' with { type: 'json' }
import uploads from './uploads.json' with { type: 'json' }

export const en = {
  account,
  auth,
  children,
  coParent,
  common,
  dashboard,
  family,
  fields,
  myTasks,
  privacy,
  review,
  tasks,
  uploads,
}
