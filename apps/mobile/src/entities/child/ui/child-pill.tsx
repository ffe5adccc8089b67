import type { ReactNode } from 'react'
import { twMerge } from 'tailwind-merge'
import { Avatar } from '@/shared/ui/avatar'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import type { Child } from '../model/use-children'

interface Props {
  child: Child
  role: 'checkbox' | 'radio'
  checked: boolean
  onPress: () => void
}

export function ChildPill({ child, role, checked, onPress }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      className={twMerge(
        'min-h-11 max-w-70 flex-row items-center gap-2 rounded-full border-2 py-1 pr-3.5 pl-1',
        checked ? 'border-primary bg-primary-tint' : 'border-line bg-card',
      )}
      onPress={onPress}
    >
      <Avatar person={child} size={32} />
      <Text variant="strong" numberOfLines={1} className="shrink">
        {child.displayName}
      </Text>
      {checked && <Icon name="checkmark" tone="primary" size={16} />}
    </Pressable>
  )
}
