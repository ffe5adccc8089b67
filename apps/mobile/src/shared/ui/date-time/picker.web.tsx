import type { ReactNode, SyntheticEvent } from 'react'
import { twMerge } from 'tailwind-merge'
import type { PickerProps } from './types'

// A half-typed input reports an empty value, which an optional field would accept in silence.
const HALF_TYPED = '--'

export function Picker({
  mode,
  label,
  value,
  firstDay,
  isInvalid,
  onChange,
}: PickerProps): ReactNode {
  function handleInput({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    onChange(input.validity.badInput ? HALF_TYPED : input.value)
  }
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      min={firstDay}
      value={value === HALF_TYPED ? '' : value}
      className={twMerge(
        'h-12 min-w-0 flex-1 rounded-[14px] bg-transparent pr-3 pl-4 font-label text-[1.0625rem] scheme-light outline-primary focus-within:outline-2 dark:scheme-dark',
        value ? 'text-ink' : 'text-soft',
      )}
      onChange={handleInput}
      onBlur={handleInput}
    />
  )
}
