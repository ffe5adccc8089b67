import type { Occurrence } from '@/entities/occurrence'
import type { DayState } from '@/entities/streak'

export function dayStateOf(due: Occurrence[]): DayState {
  const has = (wanted: Occurrence['status']): boolean => due.some(({ status }) => status === wanted)
  if (has('missed')) return 'missed'
  if (has('todo') || has('rejected')) return 'open'
  if (has('submitted')) return 'waiting'
  return has('approved') ? 'done' : 'neutral'
}
