import { useState, type ReactNode } from 'react'
import type { Child } from '@/entities/child'
import type { Goal } from '@/entities/savings'
import { AddGoalButton, GoalList } from '@/features/edit-goals'
import { PayoutSheet, type PayoutPreset } from '@/features/record-payout'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'

export function GoalsSection({ child, goals }: { child: Child; goals: Goal[] }): ReactNode {
  const [preset, setPreset] = useState<PayoutPreset | null>(null)

  function handlePay({ id, name, priceCents }: Goal): void {
    setPreset({ goalId: id, amountCents: priceCents, note: name, jar: 'save' })
  }

  return (
    <Section title={t('goals.title')}>
      <GoalList
        goals={goals}
        renderReachedAction={(goal) => (
          <Button small label={t('goals.pay')} onPress={() => handlePay(goal)} />
        )}
      />
      <Card>
        <Text tone="soft">
          {goals.length === 0
            ? t('goals.intro', { name: child.displayName })
            : t(child.jars ? 'goals.order.jars' : 'goals.order.balance')}
        </Text>
        <AddGoalButton childId={child.id} />
      </Card>
      {preset && <PayoutSheet childId={child.id} preset={preset} onClose={() => setPreset(null)} />}
    </Section>
  )
}
