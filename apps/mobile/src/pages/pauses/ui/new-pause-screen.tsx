import { dayField } from '@tidyjar/api/inputs/fields'
import type { Day } from '@tidyjar/dates'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { ChildOrAllPicker } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { useAddPause } from '@/entities/pause'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { goBack } from '@/shared/lib/go-back'
import { confirm } from '@/shared/ui/dialog'
import { Field, SubmitButton, useDiscardGuard } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { showToast } from '@/shared/ui/toast'
import { Toggle } from '@/shared/ui/toggle'
import { pauseSchema } from '../model/pause-form'
import { useRouteChild } from '../model/use-route-child'
import { PauseDaysFields } from './pause-days-fields'

export function NewPauseScreen(): ReactNode {
  const { children } = useFamily()
  const format = useFormat()
  const { today } = format
  const day = dayField.safeParse(useLocalSearchParams().day).data ?? today
  const [childId, setChildId] = useState(useRouteChild()?.id ?? null)
  const [isSaved, setIsSaved] = useState(false)
  const addPause = useAddPause()

  // Removing a pause leaves past days excused, so a wrong child or date can't be corrected later.
  function confirmPastStart(from: Day): Promise<boolean> {
    const name = children.find(({ id }) => id === childId)?.displayName
    return confirm({
      title: name ? t('pauses.past.child', { name }) : t('pauses.past.family'),
      message: t('pauses.past.message', { day: format.day(from, 'withYear') }),
      label: t('pauses.past.confirm'),
    })
  }

  const { form, submit } = useZodForm({
    schema: pauseSchema,
    defaultValues: { from: day, to: day, repeatWeeks: 0, repeatUntil: '', pausesAllowance: false },
    onSubmit: async (input) => {
      if (input.from < today && !(await confirmPastStart(input.from))) return
      await addPause.mutateAsync({ ...input, childId })
      showToast({ message: t('pauses.form.saved') })
      setIsSaved(true)
    },
  })
  const { control } = form
  useDiscardGuard(control, isSaved)
  useEffect(() => {
    if (isSaved) goBack()
  }, [isSaved])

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
