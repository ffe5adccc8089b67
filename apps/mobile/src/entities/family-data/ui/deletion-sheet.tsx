import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Icon, type IconName } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { ExportButton } from './export-button'

export interface Consequence {
  icon: IconName
  text: string
}

export function familyLosses(): Consequence[] {
  return [
    { icon: 'wallet', text: t('deletion.family.records') },
    { icon: 'images', text: t('deletion.family.media') },
  ]
}

/** What a deletion takes away, and the chance to save it first. */
export function Consequences({
  items,
  offersExport = true,
}: {
  items: Consequence[]
  offersExport?: boolean
}): ReactNode {
  return (
    <>
      <View role="list" className="gap-3 rounded-2xl bg-muted p-4">
        {items.map(({ icon, text }) => (
          <View key={text} role="listitem" className="flex-row gap-3">
            <Icon name={icon} tone="soft" size={20} />
            <Text variant="caption" tone="ink" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
      {offersExport && <ExportButton variant="secondary" label={t('dataExport.first')} />}
    </>
  )
}

export function DeletionSheet(
  sheet: PropsWithChildren<{ title: string; onClose: () => void }>,
): ReactNode {
  return (
    <Sheet
      {...sheet}
      caption={t('deletion.final')}
      leading={<IconTile name="trash" tone="danger" />}
    >
      {sheet.children}
    </Sheet>
  )
}
