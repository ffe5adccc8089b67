import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import type { Checklist } from '../model/use-checklist'

export function ChecklistCard({ items }: Pick<Checklist, 'items'>): ReactNode {
  if (items.length === 0) return null
  return (
    <Card role="group" aria-label={t('capture.checklist.title')} className="gap-0 py-2">
      {items.map(({ label, isChecked, toggle }, index) => (
        <Pressable
          key={index}
          role="checkbox"
          aria-label={label}
          aria-checked={isChecked}
          className="min-h-12 flex-row items-center gap-3"
          onPress={toggle}
        >
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isChecked ? 'success' : 'soft'}
            size={30}
          />
          <Text className="flex-1">{label}</Text>
        </Pressable>
      ))}
    </Card>
  )
}
