import type { Day } from '@tidyjar/dates'
import { useState } from 'react'
import { useController, useFormState } from 'react-hook-form'
import { useFormat } from '@/shared/lib/format'
import type { FieldProps, TaskValues } from './schema'

export const REPEAT_MODES = ['once', 'daily', 'weekdays', 'more'] as const

type RepeatMode = (typeof REPEAT_MODES)[number]

/** Changing the mode resets the fields that it hides, so that no hidden value is saved or invalid. */
export function useRepeatMode(control: FieldProps['control']): {
  mode: RepeatMode
  recurrence: TaskValues['recurrence']
  setMode: (mode: RepeatMode) => void
  setRecurrence: (recurrence: TaskValues['recurrence']) => void
} {
  const { today } = useFormat()
  const { defaultValues } = useFormState({ control })
  const recurrence = useController({ control, name: 'recurrence' }).field
  const intervalWeeks = useController({ control, name: 'intervalWeeks' }).field
  const monthDay = useController({ control, name: 'monthDay' }).field
  const startDate = useController({ control, name: 'startDate' }).field
  const endDate = useController({ control, name: 'endDate' }).field

  const hasAdvancedValues =
    recurrence.value === 'monthly' ||
    intervalWeeks.value > 1 ||
    startDate.value > today ||
    endDate.value !== ''
  const [isExpanded, setIsExpanded] = useState(hasAdvancedValues)
  const mode =
    recurrence.value === 'monthly' ||
    (recurrence.value !== 'once' && (isExpanded || hasAdvancedValues))
      ? 'more'
      : recurrence.value

  /** Turns count from the start date, so a running task keeps its own until its recurrence changes. */
  function getDefaultStartDate(value: TaskValues['recurrence']): Day {
    const saved = defaultValues?.startDate ?? today
    return value === defaultValues?.recurrence && saved < today ? saved : today
  }

  function setRecurrence(value: TaskValues['recurrence']): void {
    recurrence.onChange(value)
    if (startDate.value <= today) startDate.onChange(getDefaultStartDate(value))
    if (value !== 'monthly') monthDay.onChange(defaultValues?.monthDay)
    if (value !== 'weekdays') intervalWeeks.onChange(1)
  }

  function setMode(nextMode: RepeatMode): void {
    if (nextMode === mode) return
    setIsExpanded(nextMode === 'more')
    if (nextMode === 'more') {
      if (recurrence.value === 'once') setRecurrence('daily')
      return
    }
    setRecurrence(nextMode)
    intervalWeeks.onChange(1)
    endDate.onChange('')
    startDate.onChange(getDefaultStartDate(nextMode))
  }

  return { mode, recurrence: recurrence.value, setMode, setRecurrence }
}
