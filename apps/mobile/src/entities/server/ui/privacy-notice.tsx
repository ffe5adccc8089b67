import { NOTICE_SECTIONS } from '@tidyjar/api/inputs/privacy'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { QueryState } from '@/shared/ui/query-state'
import { Text } from '@/shared/ui/text'
import { useServerInfo } from '../model/use-server-info'

const ICONS = {
  collect: 'images',
  use: 'lock-closed',
  keep: 'hourglass',
  rights: 'hand-left',
  contact: 'mail',
} as const

export function PrivacyNotice(): ReactNode {
  return (
    <QueryState query={useServerInfo()}>
      {({ operatorContact }) => (
        // Focusable, because a keyboard needs a focused element to scroll the screen.
        <Card tabIndex={0} className="gap-5">
          {NOTICE_SECTIONS.map((section) => (
            <View key={section} className="gap-2">
              <View className="flex-row items-center gap-3">
                <IconTile name={ICONS[section]} />
                <Text role="heading" aria-level={2} variant="strong" className="flex-1">
                  {t(`privacy.notice.${section}.title`)}
                </Text>
              </View>
              <Text variant="caption">
                {t(`privacy.notice.${section}.text`, { contact: operatorContact })}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </QueryState>
  )
}
