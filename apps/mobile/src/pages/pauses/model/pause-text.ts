import type { Day } from '@tidyjar/dates'
import type { Pause } from '@/entities/pause'
import { t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'

export function formatRange({ from, to }: { from: Day; to: Day }, format: Format): string {
  return from === to
    ? format.relativeDay(from)
    : t('pauses.range', { from: format.relativeDay(from), to: format.relativeDay(to) })
}

export function formatRepeat({ repeatWeeks, repeatUntil }: Pause, format: Format): string | null {
  if (!repeatWeeks) return null
  return repeatUntil
    ? t('pauses.repeatsUntil', { count: repeatWeeks, day: format.day(repeatUntil, 'withYear') })
    : t('pauses.repeats', { count: repeatWeeks })
}
