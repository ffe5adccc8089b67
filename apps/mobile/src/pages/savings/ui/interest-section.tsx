import { calculateInterest } from '@tidyjar/money'
import { useState, type ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { formatRate, type InterestRule } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { InterestSheet } from './interest-sheet'

interface Props {
  child: Child
  rule: InterestRule | null
  savingsCents: number
}

export function InterestSection({ child, rule, savingsCents }: Props): ReactNode {
  const format = useFormat()
  const [isEditing, setIsEditing] = useState(false)
  const handleEdit = (): void => setIsEditing(true)

  function describeNextPayment({ nextDay, ...terms }: InterestRule): string {
    if (!nextDay) return t('allowance.off')
    if (!child.active) return t('allowance.stopped')
    const amount = format.amount(calculateInterest(savingsCents, terms))
    return t('interest.next', { amount, day: format.day(nextDay, 'short') })
  }

  return (
    <Section title={t('interest.title')}>
      <Card>
        {rule ? (
          <Row
            leading={<IconTile name="trending-up" tone={rule.enabled ? 'success' : 'soft'} />}
            title={t('interest.rule', {
              rate: formatRate(rule.rateBasisPoints),
              cap: format.amount(rule.capCents),
            })}
            caption={describeNextPayment(rule)}
            onPress={handleEdit}
          />
        ) : (
          <>
            <Text tone="soft">{t('interest.intro', { name: child.displayName })}</Text>
            <Button small variant="secondary" label={t('interest.setUp')} onPress={handleEdit} />
          </>
        )}
      </Card>
      {isEditing && <InterestSheet child={child} rule={rule} onClose={() => setIsEditing(false)} />}
    </Section>
  )
}
