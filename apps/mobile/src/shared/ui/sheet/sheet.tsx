import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { t } from '../../i18n'
import { useLazyModule } from '../../lib/lazy-module'
import { DialogHost } from '../dialog'
import { lazyGraphics } from '../graphics'
import { IconButton } from '../icon-button'
import { Modal } from '../modal'
import { Text } from '../text'

interface Props {
  title: string
  caption?: string
  leading?: ReactNode
  action?: ReactNode
  onClose: () => void
  children: ReactNode
}

/** Replaces the draggable panel when a browser could not download its chunk. */
function StaticPanel({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView className="mt-auto grow-0 rounded-t-4xl bg-card">
      <View className="w-full max-w-xl gap-4 self-center p-5">{children}</View>
    </ScrollView>
  )
}

/** Open for as long as it is rendered. */
export function Sheet({ title, caption, leading, action, onClose, children }: Props): ReactNode {
  const { module: graphics, hasFailed } = useLazyModule(lazyGraphics)
  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <View className="shrink grow">
            <Text role="heading" aria-level={2} variant="section">
              {title}
            </Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </View>
          {action}
        </View>
        <IconButton
          icon="close"
          tone="soft"
          label={t('common.close')}
          className="-mx-2"
          onPress={onClose}
        />
      </View>
      {children}
    </>
  )
  return (
    <Modal label={title} onClose={onClose}>
      <View className="flex-1 bg-scrim">
        {graphics && <graphics.SheetPanel onClose={onClose}>{content}</graphics.SheetPanel>}
        {hasFailed && <StaticPanel>{content}</StaticPanel>}
      </View>
      <DialogHost />
    </Modal>
  )
}
