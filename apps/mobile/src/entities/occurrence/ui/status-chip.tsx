import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Chip } from '@/shared/ui/chip'
import type { IconName } from '@/shared/ui/icon'
import type { Tone } from '@/shared/ui/tone'
import type { Occurrence } from '../model/use-occurrences'

const LOOKS: Record<Occurrence['status'], { icon: IconName; tone: Tone }> = {
  todo: { icon: 'ellipse-outline', tone: 'soft' },
  submitted: { icon: 'time', tone: 'primary' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'refresh-circle', tone: 'danger' },
  missed: { icon: 'close-circle', tone: 'warning' },
  excused: { icon: 'remove-circle', tone: 'soft' },
}

/** The color of the task's icon. */
export function statusTone(status: Occurrence['status']): Tone {
  return status === 'todo' ? 'primary' : LOOKS[status].tone
}

export function StatusChip({ occurrence }: { occurrence: Pick<Occurrence, 'status'> }): ReactNode {
  return <Chip {...LOOKS[occurrence.status]} label={t(`myTasks.status.${occurrence.status}`)} />
}
