import { goalInput } from '@tidyjar/api/inputs/goal'
import { getGoalLimitCents } from '@tidyjar/money'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { z } from 'zod'
import { useRemoveGoal, useSaveGoal, type Goal } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { amountField, useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { confirm } from '@/shared/ui/dialog'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { KeypadField, typedAmount } from '@/shared/ui/keypad'
import { Sheet } from '@/shared/ui/sheet'
import { showError } from '@/shared/ui/toast'
import { Toggle } from '@/shared/ui/toggle'
import { GoalIconPicker } from './goal-icon-picker'

interface Props {
  childId: string
  /** Undefined for a new goal. */
  goal?: Goal
  canPrioritize?: boolean
  onClose: () => void
}

export function GoalSheet({ childId, goal, canPrioritize, onClose }: Props): ReactNode {
  const { currency } = useFormat()
  const saveGoal = useSaveGoal(childId, goal?.id)
  const removeGoal = useRemoveGoal()
  const { form, submit } = useZodForm({
    schema: goalInput.extend({
      priceCents: amountField(currency, { limitCents: getGoalLimitCents(currency) }),
      prioritize: z.boolean(),
    }),
    defaultValues: {
      name: goal?.name ?? '',
      icon: goal?.icon ?? 'star',
      priceCents: goal ? typedAmount(goal.priceCents, currency) : '',
      prioritize: false,
    },
    onSubmit: (input) => saveGoal.mutateAsync(input).then(onClose),
  })
  const { control } = form
  const icon = useController({ control, name: 'icon' }).field
  const prioritize = useController({ control, name: 'prioritize' }).field

  async function handleRemove({ id, name }: Goal): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.remove.title', { name }),
      message: t('goals.remove.message'),
      label: t('goals.remove.confirm'),
      variant: 'danger',
    })
    if (isConfirmed) await removeGoal.mutateAsync(id).catch(showError).finally(onClose)
  }

  return (
    <Sheet
      title={t(goal ? 'goals.editTitle' : 'goals.newTitle')}
      onClose={useCloseGuard(control, onClose)}
    >
      <TextField
        control={control}
        name="name"
        label={t('goals.name')}
        placeholder={t('goals.namePlaceholder')}
      />
      <GoalIconPicker value={icon.value} onChange={icon.onChange} />
      <KeypadField
        control={control}
        name="priceCents"
        caption={t('goals.price')}
        onSubmit={submit}
      />
      {canPrioritize && (
        <Toggle
          label={t('goals.prioritize')}
          value={prioritize.value}
          onChange={prioritize.onChange}
        />
      )}
      <SubmitButton control={control} label={t('goals.submit')} onPress={submit} />
      {goal && (
        <Button
          small
          variant="danger"
          label={t('goals.remove.action')}
          loading={removeGoal.isPending}
          onPress={() => handleRemove(goal)}
        />
      )}
    </Sheet>
  )
}
