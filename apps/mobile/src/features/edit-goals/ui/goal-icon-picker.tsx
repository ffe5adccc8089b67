import { GOAL_ICONS } from '@tidyjar/api/inputs/goal'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Goal } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'

interface Props {
  value: Goal['icon']
  onChange: (icon: Goal['icon']) => void
}

export function GoalIconPicker({ value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={t('goals.icon')} className="-m-1 flex-row flex-wrap">
      {GOAL_ICONS.map((icon) => (
        <Pressable
          key={icon}
          role="radio"
          aria-checked={icon === value}
          aria-label={t(`goals.icons.${icon}`)}
          className="w-[16.66%] items-center py-1"
          onPress={() => onChange(icon)}
        >
          <IconTile name={icon} tone={icon === value ? 'onPrimary' : 'primary'} />
        </Pressable>
      ))}
    </View>
  )
}
