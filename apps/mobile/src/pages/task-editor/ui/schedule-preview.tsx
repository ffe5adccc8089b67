import { isDueOn, listDueDays } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { Task } from '@/entities/task'
import { NextTurns } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { amountField } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Banner } from '@/shared/ui/banner'
import { Text } from '@/shared/ui/text'
import { scheduleSchema, type FieldProps } from '../model/schema'

/** Above the button: what saving will do. */
export function SchedulePreview({ control, task }: FieldProps & { task?: Task }): ReactNode {
  const format = useFormat()
  const { today } = format
  const values = useWatch({ control })
  const { rewardCents, proofType, assignment, childIds = [] } = values
  const schedule = scheduleSchema.safeParse(values).data
  if (!schedule) return null

  const [next] = listDueDays(schedule, today, 1)
  if (!next)
    return schedule.endDate ? <Banner tone="warning" message={t('tasks.noDueDay')} /> : null
  if (task && next === today && isDueOn(task, today) && format.dayOf(task.createdAt) < today) {
    const cents = amountField(format.currency, { allowZero: true }).safeParse(rewardCents).data
    const isLower = cents !== undefined && cents < task.rewardCents
    const delayed = proofType === task.proofType ? isLower && 'reward' : isLower ? 'both' : 'proof'
    if (delayed) return <Banner icon="moon" message={t(`tasks.startsTomorrow.${delayed}`)} />
  }
  if (assignment === 'rotate')
    return <NextTurns rotation={{ ...schedule, childIds }} className="text-center" />
  return (
    <Text variant="caption" className="text-center">
      {t('tasks.next', { day: format.relativeDay(next) })}
    </Text>
  )
}
