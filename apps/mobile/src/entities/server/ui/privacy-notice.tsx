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
        <Card className="gap-4">
          {NOTICE_SECTIONS.map((section) => (
            <View key={section} className="flex-row gap-3">
              <IconTile name={ICONS[section]} />
              <View className="flex-1">
                <Text role="heading" aria-level={2} variant="strong">
                  {t(`privacy.notice.${section}.title`)}
                </Text>
                <Text variant="caption">
                  {t(`privacy.notice.${section}.text`, { contact: operatorContact })}
                </Text>
              </View>
            </View>
          ))}
        </Card>
      )}
    </QueryState>
  )
}
