import { timeAt, type WallTime } from '@tidyjar/dates'
import { useFamily } from '@/entities/family'
import { serverNow } from '@/shared/api/server-clock'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { ask } from '@/shared/ui/dialog'

const BEDTIME = '19:00'

type Start = 'today' | 'tomorrow'

/**
 * Planning at bedtime must not cost a streak, so it asks then. `childIds` are the children who
 * would get one more task today. Resolves to undefined if the parent cancels.
 */
export function useChooseStart(): (
  childIds: string[],
  dueTime?: WallTime | null,
) => Promise<Start | undefined> {
  const { children } = useFamily()
  const { timeZone } = useFormat()
  return async (childIds, dueTime = null) => {
    const time = timeAt(serverNow(), timeZone)
    const isLate = time >= BEDTIME || (dueTime !== null && time >= dueTime)
    // A streak whose first day awaits review still has the length 0.
    const atRisk = children.filter(
      (child) =>
        childIds.includes(child.id) && (child.currentStreak > 0 || child.pendingReviews > 0),
    )
    if (!isLate || atRisk.length === 0) return 'today'
    return ask<Start>({
      title: t('tasks.bedtime.title'),
      message: t('tasks.bedtime.message', {
        count: atRisk.length,
        names: atRisk.map((child) => child.displayName).join(', '),
      }),
      choices: [
        { value: 'tomorrow', label: t('tasks.bedtime.tomorrow') },
        { value: 'today', label: t('tasks.bedtime.today'), variant: 'secondary' },
      ],
    })
  }
}
