import { weekdayText } from '@tidyjar/dates'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { useAllowances, type AllowanceRule } from '@/entities/allowance'
import type { Child } from '@/entities/child'
import { getLanguageTag, t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { CARD } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { Icon } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'
import { QueryState } from '@/shared/ui/query-state'
import { Text } from '@/shared/ui/text'
import { AllowanceSheet } from './allowance-sheet'

function RuleSummary({ child, rule }: { child: Child; rule: AllowanceRule }): ReactNode {
  const format = useFormat()
  const holdReason = child.active ? 'allowance.paused' : 'allowance.stopped'
  return (
    <>
      <Text variant="strong" className="mb-1">
        {t(`allowance.rule.${rule.frequency}`, {
          amount: format.amount(rule.amountCents),
          weekday: weekdayText(rule.weekday ?? 1, 'weekday', getLanguageTag()),
          monthDay: rule.monthDay ?? 1,
        })}
      </Text>
      {rule.nextDay && child.active ? (
        <Chip
          tone="success"
          label={t('allowance.next', { day: format.relativeDay(rule.nextDay) })}
        />
      ) : (
        <Chip tone="soft" icon="pause" label={t(rule.enabled ? holdReason : 'allowance.off')} />
      )}
    </>
  )
}

/** A child's allowance, which opens its editor. */
export function AllowanceCard({
  child,
  leading = <IconTile name="calendar" />,
}: {
  child: Child
  leading?: ReactNode
}): ReactNode {
  const allowances = useAllowances()
  const [isEditing, setIsEditing] = useState(false)
  const rule = allowances.data?.find(({ childId }) => childId === child.id)
  return (
    <>
      <QueryState compact query={allowances}>
        {() => (
          <Pressable
            className={twMerge(CARD, 'grow flex-row items-center')}
            onPress={() => setIsEditing(true)}
          >
            {leading}
            <View className="flex-1 items-start">
              <Text variant="caption" className="max-w-full">
                {t('allowance.editTitle', { name: child.displayName })}
              </Text>
              {rule ? (
                <RuleSummary child={child} rule={rule} />
              ) : (
                <Text variant="strong">{t('allowance.none')}</Text>
              )}
            </View>
            {rule ? (
              <Icon name="chevron-forward" tone="soft" size={18} />
            ) : (
              <Chip label={t('allowance.setUp')} />
            )}
          </Pressable>
        )}
      </QueryState>
      {isEditing && (
        <AllowanceSheet child={child} rule={rule} onClose={() => setIsEditing(false)} />
      )}
    </>
  )
}
