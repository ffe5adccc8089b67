import type { ReactNode } from 'react'
import { twMerge } from 'tailwind-merge'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import type { Child } from '../model/use-children'
import { ChildPicker } from './child-picker'

interface Props {
  options: Child[]
  /** Null selects all children. */
  value: string | null
  label: string
  allLabel: string
  onChange: (childId: string | null) => void
}

export function ChildOrAllPicker({ allLabel, ...picker }: Props): ReactNode {
  const isAllSelected = picker.value === null
  const allOption = (
    <Pressable
      role="radio"
      aria-checked={isAllSelected}
      className={twMerge(
        'min-h-11 flex-row items-center gap-2 rounded-full border-2 px-3.5',
        isAllSelected ? 'border-primary bg-primary-tint' : 'border-line bg-card',
      )}
      onPress={() => picker.onChange(null)}
    >
      <Text variant="strong">{allLabel}</Text>
      {isAllSelected && <Icon name="checkmark" tone="primary" size={16} />}
    </Pressable>
  )
  return <ChildPicker {...picker} firstOption={allOption} />
}
