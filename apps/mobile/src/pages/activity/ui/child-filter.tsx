import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { ChildPill } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

export function ChildFilter({
  childId,
  onChange,
}: {
  childId?: string
  onChange: (childId?: string) => void
}): ReactNode {
  const { children } = useFamily()
  return (
    <View role="radiogroup" aria-label={t('activity.filter')} className="flex-row flex-wrap gap-2">
      <Pressable
        role="radio"
        aria-checked={!childId}
        className={twMerge(
          'min-h-11 flex-row items-center gap-2 rounded-full border-2 px-3.5',
          childId ? 'border-line bg-card' : 'border-primary bg-primary-tint',
        )}
        onPress={() => onChange()}
      >
        <Text variant="strong">{t('activity.everyone')}</Text>
        {!childId && <Icon name="checkmark" tone="primary" size={16} />}
      </Pressable>
      {children.map((child) => (
        <ChildPill
          key={child.id}
          child={child}
          role="radio"
          checked={child.id === childId}
          onPress={() => onChange(child.id)}
        />
      ))}
    </View>
  )
}
