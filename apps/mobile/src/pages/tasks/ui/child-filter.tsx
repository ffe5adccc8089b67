import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { ChildPill } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'

export function ChildFilter({
  childId,
  onChange,
}: {
  childId?: string
  onChange: (childId?: string) => void
}): ReactNode {
  const { children } = useFamily()
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="group" aria-label={t('tasks.filter')} className="flex-row gap-2 px-5">
        {children.map((child) => (
          <ChildPill
            key={child.id}
            child={child}
            role="checkbox"
            checked={child.id === childId}
            onPress={() => onChange(child.id === childId ? undefined : child.id)}
          />
        ))}
      </View>
    </ScrollView>
  )
}
