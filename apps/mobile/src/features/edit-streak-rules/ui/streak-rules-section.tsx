import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStreakRules, type StreakRule } from '@/entities/streak'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Icon } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { QueryState } from '@/shared/ui/query-state'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { StreakRuleSheet } from './streak-rule-sheet'

function RuleRow({ rule, onPress }: { rule: StreakRule; onPress: () => void }): ReactNode {
  const format = useFormat()
  return (
    <Row
      title={t('children.streak', { count: rule.days })}
      caption={t(rule.repeatable ? 'streaks.repeats' : 'streaks.once', { count: rule.days })}
      leading={<IconTile name="flame" tone="warning" />}
      trailing={
        <View className="flex-row items-center gap-1">
          <Text variant="strong">{format.amount(rule.bonusCents)}</Text>
          <Icon name="chevron-forward" tone="soft" size={18} />
        </View>
      }
      onPress={onPress}
    />
  )
}

export function StreakRulesSection(): ReactNode {
  const [editing, setEditing] = useState<{ rule?: StreakRule } | null>(null)
  return (
    <Section title={t('streaks.rules.title')}>
      <QueryState compact query={useStreakRules()}>
        {(rules) => (
          <Card>
            {rules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} onPress={() => setEditing({ rule })} />
            ))}
            <Text variant="caption">{t('streaks.rules.explained')}</Text>
            <Button
              small
              variant="secondary"
              icon="add"
              label={t('streaks.rules.add')}
              onPress={() => setEditing({})}
            />
          </Card>
        )}
      </QueryState>
      {editing && <StreakRuleSheet rule={editing.rule} onClose={() => setEditing(null)} />}
    </Section>
  )
}
