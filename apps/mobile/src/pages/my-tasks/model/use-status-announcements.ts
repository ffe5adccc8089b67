import { useEffect, useRef } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { announceMessage } from '@/shared/lib/announce'

/** A change of status moves a card to another section, which a screen reader would not report. */
export function useStatusAnnouncements(occurrences: Occurrence[] | undefined): void {
  const previousOccurrences = useRef(occurrences)
  useEffect(() => {
    for (const { id, title, status } of occurrences ?? []) {
      const previous = previousOccurrences.current?.find((occurrence) => occurrence.id === id)
      if (previous && previous.status !== status)
        announceMessage(`${title}: ${t(`myTasks.status.${status}`)}`)
    }
    previousOccurrences.current = occurrences
  }, [occurrences])
}
