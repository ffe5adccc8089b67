import { saying } from '@tidyjar/api/inputs/issues'
import { streakRuleInput } from '@tidyjar/api/inputs/streak-rule'
import { decimalText } from '@tidyjar/money'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'
import { useRemoveStreakRule, useSaveStreakRule, type StreakRule } from '@/entities/streak'
import { t } from '@/shared/i18n'
import { errorText } from '@/shared/lib/error-text'
import { amountField, useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { confirm } from '@/shared/ui/dialog'
import { KEYBOARDS, SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { Toggle } from '@/shared/ui/toggle'

const daysField = z
  .string()
  .trim()
  .refine((text) => /^\d+$/.test(text), saying('fields.wholeNumber'))
  .transform(Number)
  .pipe(streakRuleInput.shape.days)

/** Edits a rule, or adds one. */
export function StreakRuleSheet({
  rule,
  onClose,
}: {
  rule?: StreakRule
  onClose: () => void
}): ReactNode {
  const { currency } = useFormat()
  const isOnline = useOnline()
  const save = useSaveStreakRule(rule?.id)
  const remove = useRemoveStreakRule()
  const { form, submit } = useZodForm({
    schema: streakRuleInput.extend({ days: daysField, bonusCents: amountField(currency) }),
    defaultValues: {
      days: String(rule?.days ?? 7),
      bonusCents: rule ? decimalText(rule.bonusCents, currency) : '',
      repeatable: rule?.repeatable ?? true,
    },
    onSubmit: (input) => save.mutateAsync(input).then(onClose),
  })
  const { control } = form
  const handleClose = useCloseGuard(control, onClose)

  async function handleRemove(id: string): Promise<void> {
    const removes = await confirm({
      title: t('streaks.rules.removal.title'),
      message: t('streaks.rules.removal.message'),
      label: t('streaks.rules.removal.confirm'),
      variant: 'danger',
    })
    if (removes)
      await remove
        .mutateAsync(id)
        .then(onClose, (error) => form.setError('root', { message: errorText(error) }))
  }

  return (
    <Sheet title={t(rule ? 'streaks.rules.edit' : 'streaks.rules.new')} onClose={handleClose}>
      <View className="flex-row gap-3">
        <TextField
          {...KEYBOARDS.digits}
          selectTextOnFocus
          control={control}
          name="days"
          label={t('streaks.rules.days')}
          className="flex-1"
          onSubmitEditing={submit}
        />
        <TextField
          {...KEYBOARDS.amount}
          control={control}
          name="bonusCents"
          label={t('streaks.rules.bonus', { currency })}
          className="flex-1"
          onSubmitEditing={submit}
        />
      </View>
      <Controller
        control={control}
        name="repeatable"
        render={({ field: { value, onChange } }) => (
          <Toggle
            label={t('streaks.rules.repeat')}
            caption={t(value ? 'streaks.rules.repeatOn' : 'streaks.rules.repeatOff')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Text variant="caption">{t('streaks.rules.fromToday')}</Text>
      <SubmitButton control={control} label={t('common.save')} onPress={submit} />
      {rule && (
        <Button
          small
          variant="danger"
          label={t('streaks.rules.remove')}
          loading={remove.isPending}
          disabled={!isOnline}
          onPress={() => handleRemove(rule.id)}
        />
      )}
    </Sheet>
  )
}
