import { lazy, Suspense, type ReactNode } from 'react'
import { Modal, View } from 'react-native'
import { t } from '../../i18n'
import { DialogHost } from '../dialog'
import { IconButton } from '../icon-button'
import { Text } from '../text'

// The gesture and animation libraries are large, and the first screen needs neither.
const SheetPanel = lazy(() => import('./sheet-panel'))

interface Props {
  title: string
  caption?: string
  leading?: ReactNode
  action?: ReactNode
  onClose: () => void
  children: ReactNode
}

/** Open for as long as it is rendered. The modal holds the focus, and Escape or Back closes it. */
export function Sheet({ title, caption, leading, action, onClose, children }: Props): ReactNode {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 bg-scrim">
        <Suspense>
          <SheetPanel onClose={onClose}>
            <View className="flex-row items-center gap-3">
              {leading}
              <View className="flex-1">
                <Text role="heading" aria-level={2} variant="section" numberOfLines={2}>
                  {title}
                </Text>
                {caption ? <Text variant="caption">{caption}</Text> : null}
              </View>
              {action}
              <IconButton
                icon="close"
                tone="soft"
                label={t('common.close')}
                className="-mx-2"
                onPress={onClose}
              />
            </View>
            {children}
          </SheetPanel>
        </Suspense>
      </View>
      <DialogHost />
    </Modal>
  )
}
