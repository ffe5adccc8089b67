import { CHILD_COLORS } from '@tidyjar/api/inputs/child'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Field } from '@/shared/ui/form'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'

const NAMES = Object.keys(CHILD_COLORS) as (keyof typeof CHILD_COLORS)[]

export function ColorPicker({
  value,
  onChange,
}: {
  value: string
  onChange: (color: string) => void
}): ReactNode {
  return (
    <Field label={t('children.color')}>
      <View
        role="radiogroup"
        aria-label={t('children.color')}
        className="flex-row flex-wrap gap-1.5"
      >
        {NAMES.map((name) => {
          const color = CHILD_COLORS[name]
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`children.colors.${name}`)}
              aria-checked={color === value}
              className="size-11 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
              onPress={() => onChange(color)}
            >
              {color === value && <Icon name="checkmark" tone="white" />}
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}
