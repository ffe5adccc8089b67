import { WEEKDAYS, weekdayText } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { LOCALE, t } from '@/shared/i18n'
import { Field } from '@/shared/ui/form'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import type { FieldProps } from '../../model/schema'
import { toggled } from '../../model/toggled'

export function WeekdaysField({ control }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'weekdays' })
  return (
    <Field label={t('tasks.days')} error={fieldState.error?.message}>
      <View role="group" aria-label={t('tasks.days')} className="flex-row justify-center">
        {WEEKDAYS.map((weekday) => {
          const checked = field.value.includes(weekday)
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={checked}
              aria-label={weekdayText(weekday, 'weekday', LOCALE)}
              className="min-h-11 min-w-11 flex-1 items-center justify-center"
              onPress={() => field.onChange(toggled(field.value, weekday))}
            >
              <View
                className={twMerge(
                  'size-10.5 items-center justify-center rounded-full',
                  checked ? 'bg-primary' : 'bg-muted',
                )}
              >
                <Text variant="strong" tone={checked ? 'onPrimary' : 'ink'}>
                  {weekdayText(weekday, 'weekdayNarrow', LOCALE)}
                </Text>
              </View>
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}
