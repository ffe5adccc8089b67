import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { JarTiles } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { JarsSheet } from './jars-sheet'
import { TransferSheet } from './transfer-sheet'

export function JarsSection({ child }: { child: Child }): ReactNode {
  const { jars, savePercent, givePercent } = child
  const spendPercent = 100 - savePercent - givePercent
  const [sheet, setSheet] = useState<'split' | 'transfer' | null>(null)
  const handleClose = (): void => setSheet(null)
  return (
    <Section title={t('jars.title')}>
      <Card>
        {jars && <JarTiles jars={jars} />}
        <Text tone="soft">
          {jars
            ? t('jars.split', { spendPercent, savePercent, givePercent })
            : t('jars.intro', { name: child.displayName })}
        </Text>
        <View className="flex-row flex-wrap gap-2.5">
          {jars && (
            <Button
              small
              label={t('jars.transfer.action')}
              className="grow"
              onPress={() => setSheet('transfer')}
            />
          )}
          <Button
            small
            variant="secondary"
            label={t(jars ? 'jars.changeSplit' : 'jars.setUp')}
            className="grow"
            onPress={() => setSheet('split')}
          />
        </View>
      </Card>
      {sheet === 'split' && <JarsSheet child={child} onClose={handleClose} />}
      {sheet === 'transfer' && jars && (
        <TransferSheet child={child} jars={jars} onClose={handleClose} />
      )}
    </Section>
  )
}
