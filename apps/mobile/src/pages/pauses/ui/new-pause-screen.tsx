import { useState, type ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { ChildOrAllPicker } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { useAddPause } from '@/entities/pause'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { goBack } from '@/shared/lib/go-back'
import { Field, SubmitButton, useDiscardGuard } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { showToast } from '@/shared/ui/toast'
import { Toggle } from '@/shared/ui/toggle'
import { getPresets, pauseSchema } from '../model/pause-form'
import { useRouteChild } from '../model/use-route-child'
import { PauseDaysFields } from './pause-days-fields'

export function NewPauseScreen(): ReactNode {
  const { children } = useFamily()
  const { today } = useFormat()
  const [childId, setChildId] = useState(useRouteChild()?.id ?? null)
  const addPause = useAddPause()
  const { form, submit } = useZodForm({
    schema: pauseSchema,
    defaultValues: { ...getPresets(today).today, repeatUntil: '', pausesAllowance: false },
    onSubmit: async (input) => {
      await addPause.mutateAsync({ ...input, childId })
      showToast({ message: t('pauses.form.saved') })
      goBack()
    },
  })
  const { control } = form
  useDiscardGuard(control)

  return (
    <Screen
      exit="close"
      title={t('pauses.form.title')}
      footer={<SubmitButton control={control} label={t('pauses.form.save')} onPress={submit} />}
    >
      <Field label={t('pauses.form.who')}>
        <ChildOrAllPicker
          options={children}
          value={childId}
          label={t('pauses.form.who')}
          allLabel={t('pauses.wholeFamily')}
          onChange={setChildId}
        />
      </Field>
      <PauseDaysFields form={form} />
      <Controller
        control={control}
        name="pausesAllowance"
        render={({ field: { value, onChange } }) => (
          <Toggle
            label={t('pauses.form.pausesAllowance')}
            caption={t(value ? 'pauses.form.allowanceOff' : 'pauses.form.allowanceOn')}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </Screen>
  )
}
