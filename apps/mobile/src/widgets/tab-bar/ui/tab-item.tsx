import type { Href } from 'expo-router'
import { useTabTrigger } from 'expo-router/ui'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { Icon, type IconName } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never

export interface Tab {
  name: string
  href: Href
  label: string
  icon: WithOutline<IconName>
  badge?: number
}

export function TabItem({ name, label, icon, badge }: Tab): ReactNode {
  const { isFocused, onPress } = useTabTrigger({ name }).triggerProps
  const tone = isFocused ? 'primary' : 'soft'
  return (
    <Pressable
      role="tab"
      aria-selected={isFocused}
      aria-label={badge ? t('common.tabs.withBadge', { label, count: badge }) : label}
      className={twMerge(
        'h-[54px] flex-1 items-center justify-center rounded-full',
        isFocused && 'bg-primary-tint',
      )}
      onPress={onPress}
    >
      <View>
        <Icon name={isFocused ? icon : `${icon}-outline`} tone={tone} />
        {badge ? (
          <View className="absolute -top-1.5 left-4 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
            <Text
              variant="tiny"
              tone="onPrimary"
              allowFontScaling={false}
              className="font-display web:text-[12px]"
            >
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="tiny"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="web:text-[min(0.75rem,14px)]"
      >
        {label}
      </Text>
    </Pressable>
  )
}
