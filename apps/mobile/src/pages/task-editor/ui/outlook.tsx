import { dayField } from '@tidyjar/api/inputs/fields'
import { isDueOn } from '@tidyjar/api/inputs/task'
import { dayRange, shiftDay } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import type { Task } from '@/entities/task'
import { t } from '@/shared/i18n'
import { amountField } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Banner } from '@/shared/ui/banner'
import { Text } from '@/shared/ui/text'
import type { FieldProps } from '../model/schema'

/** Above the button: what saving will do, or that a field out of view stands in its way. */
export function Outlook({ control, task }: FieldProps & { task?: Task }): ReactNode {
  const format = useFormat()
  const { today } = format
  const { errors } = useFormState({ control })
  const [reward, proofType, recurrence, weekdays, startDate] = useWatch({
    control,
    name: ['rewardCents', 'proofType', 'recurrence', 'weekdays', 'startDate'],
  })
  if (Object.keys(errors).some((name) => name !== 'root')) {
    return (
      <Text variant="caption" tone="danger" className="text-center">
        {t('tasks.checkFields')}
      </Text>
    )
  }
  if (!dayField.safeParse(startDate).success) return null

  const from = startDate > today ? startDate : today
  const next = dayRange(from, shiftDay(from, 6)).find((day) =>
    isDueOn({ recurrence, weekdays, startDate }, day),
  )
  if (!next) return null
  if (task && next === today && isDueOn(task, today) && format.dayOf(task.createdAt) < today) {
    const cents = amountField(format.currency, { allowZero: true }).safeParse(reward).data
    const isLower = cents !== undefined && cents < task.rewardCents
    const delayed = proofType === task.proofType ? isLower && 'reward' : isLower ? 'both' : 'proof'
    if (delayed) return <Banner icon="moon" message={t(`tasks.startsTomorrow.${delayed}`)} />
  }
  return (
    <Text variant="caption" className="text-center">
      {t('tasks.next', { day: format.relativeDay(next) })}
    </Text>
  )
}
