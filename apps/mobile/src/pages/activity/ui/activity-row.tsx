import { timeAt } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import type { Activity } from '@/entities/activity'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import { LOOKS } from '../model/looks'

export function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const format = useFormat()
  const { kind, subject, amountCents } = activity
  const { icon, tone = 'soft', movesMoney } = LOOKS[kind]
  const time = format.time(timeAt(new Date(activity.createdAt), format.timeZone))
  return (
    <Row
      title={t(`activity.kinds.${kind}`, {
        actor: activity.actorName ?? t('common.aParent'),
        child: activity.childName ?? '',
      })}
      caption={subject ? t('activity.detail', { subject, time }) : time}
      leading={<IconTile name={icon} tone={tone} />}
      trailing={
        amountCents !== null &&
        (movesMoney ? (
          <Text variant="strong" tone={amountCents > 0 ? 'success' : 'ink'}>
            {format.change(amountCents)}
          </Text>
        ) : (
          <Text tone="soft">{format.amount(amountCents)}</Text>
        ))
      }
    />
  )
}
