import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'
import { Platform } from 'react-native'
import { createFormat, FormatContext } from '../../lib/format'
import { DateTimeField } from './date-time-field'

const openOnAndroid = jest.mocked(DateTimePickerAndroid.open)

function show(mode: 'date' | 'time', when: string, props = {}) {
  const form = renderHook(() => useForm({ defaultValues: { when } })).result.current
  render(
    <FormatContext value={createFormat('USD', 'Pacific/Auckland', '2027-01-04')}>
      <DateTimeField control={form.control} name="when" mode={mode} label="When" {...props} />
    </FormatContext>,
  )
  return () => form.getValues('when')
}

/** Opens the system's picker, turns it to this moment, and gives what it was opened with. */
function pick(date: Date, answer: 'Done' | 'Cancel' = 'Done') {
  fireEvent.press(screen.getByRole('button', { name: /^When:/ }))
  const props =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : openOnAndroid.mock.lastCall![0]
  if (Platform.OS === 'ios' || answer === 'Done') act(() => props.onValueChange({}, date))
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: answer }))
  return props
}

test.each([0, 23])('a day picked at %i:30 on the device is that day in any zone', (hour) => {
  const value = show('date', '2027-01-06', { firstDay: '2027-01-04' })
  const opened = pick(new Date(2027, 0, 5, hour, 30))
  expect([opened.value.getDate(), opened.minimumDate.getDate()]).toEqual([6, 4])
  expect(value()).toBe('2027-01-05')
  expect(screen.getByRole('button', { name: 'When: Tomorrow' })).toBeOnTheScreen()
})

test('an optional time can be set and cleared', () => {
  const value = show('time', '', { optional: true })
  pick(new Date(2024, 0, 15, 7, 5))
  expect(value()).toBe('07:05')
  fireEvent.press(screen.getByRole('button', { name: 'Clear: When' }))
  expect(value()).toBe('')
  expect(screen.getByRole('button', { name: 'When: Not set' })).toBeOnTheScreen()
})

test('a canceled picker changes nothing', () => {
  const value = show('time', '18:30')
  expect(pick(new Date(2024, 0, 15, 7, 5), 'Cancel').value.getHours()).toBe(18)
  expect(value()).toBe('18:30')
})
