import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { after, MINUTE_MS } from '@tidyjar/dates'
import { getCalendars } from 'expo-localization'
import { useState, type ReactNode } from 'react'
import { Keyboard, Platform, View } from 'react-native'
import { getLanguageTag, t } from '../../i18n'
import { useFormat } from '../../lib/format'
import { Button } from '../button'
import { Dialog } from '../dialog'
import { Icon } from '../icon'
import { Pressable } from '../pressable'
import { Text } from '../text'
import type { PickerProps } from './types'

const SUGGESTED_TIME = '18:00'

// The system's pickers work in the device's zone. No zone changes its clocks at these moments.
function dateOf(mode: PickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2024-01-15T${value}:00`)
}

function valueOf(mode: PickerProps['mode'], date: Date): string {
  const wallClock = after(date, -date.getTimezoneOffset() * MINUTE_MS).toISOString()
  return mode === 'date' ? wallClock.slice(0, 10) : wallClock.slice(11, 16)
}

export function Picker({ mode, label, value, firstDay, onChange }: PickerProps): ReactNode {
  const format = useFormat()
  const [draft, setDraft] = useState<Date | null>(null)
  const write = mode === 'date' ? format.relativeDay : format.time
  const shown = value ? write(value) : t('dateTime.notSet')
  const minimumDate = firstDay ? dateOf('date', firstDay) : undefined

  function handlePick(date: Date): void {
    setDraft(null)
    onChange(valueOf(mode, date))
  }

  function handleOpen(): void {
    const start = dateOf(mode, value || (mode === 'date' ? format.today : SUGGESTED_TIME))
    Keyboard.dismiss()
    if (Platform.OS === 'ios') return setDraft(start)
    DateTimePickerAndroid.open({
      mode,
      minimumDate,
      value: start,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => handlePick(date),
    })
  }

  return (
    <>
      <Pressable
        aria-label={`${label}: ${shown}`}
        className="min-h-12 flex-1 flex-row items-center gap-2 px-4"
        onPress={handleOpen}
      >
        <Text tone={value ? 'ink' : 'soft'} className="flex-1 font-label text-[1.0625rem]">
          {shown}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="soft" size={18} />
      </Pressable>
      {draft && (
        <Dialog title={label} onClose={() => setDraft(null)}>
          <View className="items-center">
            <DateTimePicker
              display="spinner"
              locale={getLanguageTag()}
              mode={mode}
              minimumDate={minimumDate}
              value={draft}
              onValueChange={(_event, date) => setDraft(date)}
            />
          </View>
          <Button label={t('common.done')} onPress={() => handlePick(draft)} />
          <Button variant="plain" label={t('common.cancel')} onPress={() => setDraft(null)} />
        </Dialog>
      )}
    </>
  )
}
