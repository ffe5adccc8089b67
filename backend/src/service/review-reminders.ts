import { after, MINUTE_MS } from '@tidyjar/dates'
import { readNotificationSettings } from '../repository/notification-settings'
import { listParents } from '../repository/parents'
import {
  listFamiliesToRemind,
  summarizePayoutRequests,
  summarizeSubmissions,
  takeDueReminder,
  upsertReminder,
} from '../repository/review-reminders'
import type { Context } from './context'
import { mailParent } from './mail'
import { changeEachFamily } from './sweep-batches'
import type { Change } from './transaction'

/** A burst is over after this much quiet. A parent who is looking has reviewed it by then. */
const QUIET_MS = 5 * MINUTE_MS
const LONGEST_BURST_MS = 30 * MINUTE_MS

export function scheduleReviewReminder(change: Change): Promise<void> {
  const { now } = change
  return upsertReminder(change, {
    startedAt: now,
    dueAt: after(now, QUIET_MS),
    latestAt: after(now, LONGEST_BURST_MS),
  })
}

/** E-mail isn't sealed and can't be recalled, so it names no child, task or amount. */
async function remindParents(change: Change): Promise<void> {
  const startedAt = await takeDueReminder(change, change.now)
  if (!startedAt) return
  const submissions = await summarizeSubmissions(change)
  const requests = await summarizePayoutRequests(change)
  if (![submissions, requests].some(({ newestAt }) => newestAt && newestAt >= startedAt)) return

  const { publicUrl } = change.runtime
  const links = { reviewUrl: `${publicUrl}/review`, settingsUrl: `${publicUrl}/settings` }
  for (const parent of await listParents(change)) {
    if (!(await readNotificationSettings(change, parent.id)).emailEnabled) continue
    await mailParent(
      change,
      parent,
      (t) => {
        const submissionLine = t('notifications.waiting', { count: submissions.count })
        const requestLine = t('notifications.payoutRequests', { count: requests.count })
        const summary = [submissions.count > 0 && submissionLine, requests.count > 0 && requestLine]
          .filter(Boolean)
          .join('\n')
        return {
          subject: submissions.count > 0 ? submissionLine : requestLine,
          text: t('notifications.mail', { ...links, summary, name: parent.displayName }),
          headers: { 'List-Unsubscribe': `<${links.settingsUrl}>` },
        }
      },
      { familyId: change.familyId },
    )
  }
}

export async function mailReviewReminders(context: Context): Promise<void> {
  await changeEachFamily(context, await listFamiliesToRemind(context, context.now), remindParents)
}
