import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Icon } from '@/shared/ui/icon'
import { LiveText } from '@/shared/ui/text'

/** It fits in the margin above every screen's title, so it covers nothing. */
export function ConnectionPill(): ReactNode {
  const isOnline = useOnline()
  const top = useSafeAreaInsets().top + 2
  return (
    <View role="status" className="absolute self-center" style={{ top, pointerEvents: 'none' }}>
      {!isOnline && (
        <View className="flex-row items-center gap-1 rounded-full bg-ink px-2.5 py-0.5">
          <Icon name="cloud-offline" tone="inverse" size={12} />
          <LiveText
            announceOnMount
            maxFontSizeMultiplier={1.2}
            className="web:text-[min(0.75rem,14px)]"
            variant="tiny"
            tone="inverse"
          >
            {t('connection.offline')}
          </LiveText>
        </View>
      )}
    </View>
  )
}
