import { JARS, type Jar, type JarBalances } from '@tidyjar/money'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Text } from '@/shared/ui/text'
import { TONES, type Tone } from '@/shared/ui/tone'

const JAR_TONES: Record<Jar, Tone> = { spend: 'primary', save: 'success', give: 'warning' }

export function JarTiles({ jars }: { jars: JarBalances }): ReactNode {
  const format = useFormat()
  return (
    <View testID="jars" className="flex-row flex-wrap gap-2">
      {JARS.map((jar) => (
        <View
          key={jar}
          accessible
          className={twMerge(
            'min-w-[28%] grow rounded-3xl px-3 py-2.5',
            TONES[JAR_TONES[jar]].tint,
          )}
        >
          <Text variant="caption" tone={JAR_TONES[jar]}>
            {t(`jars.names.${jar}`)}
          </Text>
          <Text variant="section" tone={JAR_TONES[jar]}>
            {format.amount(jars[`${jar}Cents`])}
          </Text>
        </View>
      ))}
    </View>
  )
}
