import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Chip } from '@/shared/ui/chip'
import type { IconName } from '@/shared/ui/icon'
import type { Tone } from '@/shared/ui/tone'
import type { Occurrence } from '../model/use-occurrences'

type DisplayStatus = Occurrence['status'] | 'paused' | 'lapsed'
type StatusFields = Pick<Occurrence, 'status'> &
  Partial<Pick<Occurrence, 'assignment' | 'excuseCause'>>

const LOOKS: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  todo: { icon: 'ellipse-outline', tone: 'soft' },
  submitted: { icon: 'time', tone: 'primary' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'refresh-circle', tone: 'danger' },
  missed: { icon: 'close-circle', tone: 'warning' },
  excused: { icon: 'remove-circle', tone: 'soft' },
  paused: { icon: 'pause-circle', tone: 'soft' },
  lapsed: { icon: 'remove-circle', tone: 'soft' },
}

function getDisplayStatus({ status, assignment, excuseCause }: StatusFields): DisplayStatus {
  if (status === 'excused' && excuseCause === 'pause') return 'paused'
  return status === 'missed' && assignment === 'claim' ? 'lapsed' : status
}

/** The color of the task's icon. */
export function statusTone(status: Occurrence['status']): Tone {
  return status === 'todo' ? 'primary' : LOOKS[status].tone
}

export function StatusChip({ occurrence }: { occurrence: StatusFields }): ReactNode {
  const status = getDisplayStatus(occurrence)
  return <Chip {...LOOKS[status]} label={t(`myTasks.status.${status}`)} />
}
