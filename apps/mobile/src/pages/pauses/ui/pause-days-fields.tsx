import { MAX_PAUSE_REPEAT_WEEKS, type PauseInput } from '@tidyjar/api/inputs/pause'
import { getNextPauseRange, shiftDay } from '@tidyjar/dates'
import { useEffect, type ReactNode } from 'react'
import { useController, useWatch, type UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { DateTimeField } from '@/shared/ui/date-time'
import { Field } from '@/shared/ui/form'
import { Segmented } from '@/shared/ui/segmented'
import { getPresets, pauseSchema, PRESET_NAMES, type PauseValues } from '../model/pause-form'
import { formatRange } from '../model/pause-text'

interface Props {
  form: UseFormReturn<PauseValues, unknown, PauseInput>
}

const PRESET_FIELDS = ['from', 'to', 'repeatWeeks'] as const

function PresetField({ form }: Props): ReactNode {
  const presets = getPresets(useFormat().today)
  const values = useWatch({ control: form.control })
  const selectedName = PRESET_NAMES.find((name) =>
    PRESET_FIELDS.every((field) => presets[name][field] === values[field]),
  )

  function handleChange(name: keyof typeof presets | ''): void {
    if (!name) return
    for (const field of PRESET_FIELDS)
      form.setValue(field, presets[name][field], { shouldDirty: true })
    form.clearErrors()
  }

  return (
    <Field label={t('pauses.form.presets')}>
      <Segmented
        label={t('pauses.form.presets')}
        options={PRESET_NAMES.map((name) => ({
          value: name,
          label: t(`pauses.form.preset.${name}`),
        }))}
        value={selectedName ?? ''}
        onChange={handleChange}
      />
    </Field>
  )
}

function RepeatFields({ form: { control } }: Props): ReactNode {
  const format = useFormat()
  const { field, fieldState } = useController({ control, name: 'repeatWeeks' })
  const pause = pauseSchema.safeParse(useWatch({ control })).data
  const secondRange = pause && getNextPauseRange(pause, shiftDay(pause.to, 1))
  const options = Array.from({ length: MAX_PAUSE_REPEAT_WEEKS + 1 }, (_, count) => ({
    value: count,
    label: count === 0 ? t('pauses.form.never') : t('pauses.form.weeks', { count }),
  }))
  return (
    <>
      <Field
        label={t('pauses.form.repeat')}
        hint={secondRange && t('pauses.form.next', { range: formatRange(secondRange, format) })}
        error={fieldState.error?.message}
      >
        <Segmented
          label={t('pauses.form.repeat')}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value > 0 && (
        <DateTimeField
          optional
          control={control}
          name="repeatUntil"
          mode="date"
          label={t('pauses.form.repeatUntil')}
        />
      )}
    </>
  )
}

export function PauseDaysFields({ form }: Props): ReactNode {
  const from = useWatch({ control: form.control, name: 'from' })
  // `to` follows a later `from`, so that its picker opens on the right month.
  useEffect(() => {
    if (from > form.getValues('to')) form.setValue('to', from)
  }, [form, from])
  return (
    <>
      <PresetField form={form} />
      <View className="flex-row flex-wrap gap-3">
        {(['from', 'to'] as const).map((name) => (
          <DateTimeField
            key={name}
            control={form.control}
            name={name}
            mode="date"
            label={t(`pauses.form.${name}`)}
            className="min-w-40 flex-1 web:min-w-[min(10rem,100%)]"
          />
        ))}
      </View>
      <RepeatFields form={form} />
    </>
  )
}
