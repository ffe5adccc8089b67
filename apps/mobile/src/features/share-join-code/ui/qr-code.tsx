import type { ReactNode } from 'react'
import { View } from 'react-native'
import { encode } from 'uqr'
import { t } from '@/shared/i18n'

/** Black on white in both themes, since many scanners can't read the reverse. */
export default function QrCode({ text }: { text: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={t('children.joinCode.qr')}
      className="rounded-2xl bg-white p-6"
    >
      {encode(text, { ecc: 'H', border: 0 }).data.map((row, y) => (
        <View key={y} className="flex-row">
          {row.map((isDark, x) => (
            <View key={x} className={isDark ? 'size-2 bg-black' : 'size-2'} />
          ))}
        </View>
      ))}
    </View>
  )
}
