import { PIN_LENGTH } from '@tidyjar/api'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Icon } from '@/shared/ui/icon'
import type { PinStatus } from '../model/use-pin-entry'

const FILLED_DOT = { name: 'ellipse', tone: 'primary' } as const

// Each status has its own shape, for a child who can't read the message.
const EMPTY_DOTS = {
  typing: { name: 'ellipse-outline', tone: 'soft' },
  verifying: FILLED_DOT,
  failed: { name: 'close-circle', tone: 'danger' },
  locked: { name: 'lock-closed', tone: 'danger' },
} as const

export function PinDots({ count, status }: { count: number; status: PinStatus }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={t('sharedDevice.pin.progress', { count, total: PIN_LENGTH })}
      className="flex-row gap-3"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <Icon key={index} size={28} {...(index < count ? FILLED_DOT : EMPTY_DOTS[status])} />
      ))}
    </View>
  )
}
