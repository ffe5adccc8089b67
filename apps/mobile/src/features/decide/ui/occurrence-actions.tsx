import { UNDO_DAYS, UNFINISHED } from '@tidyjar/api/inputs/decision'
import { after, DAY_MS } from '@tidyjar/dates'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { errorText } from '@/shared/lib/error-text'
import { useNow } from '@/shared/lib/use-now'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { Text } from '@/shared/ui/text'
import { useDecide } from '../model/use-decide'
import { PraiseSheet } from './praise-sheet'
import { RejectSheet } from './reject-sheet'
import { ReviewButtons } from './review-buttons'

/** Whichever of approve, reject, mark done, excuse and undo apply. */
export function OccurrenceActions({
  occurrence,
  onDone,
}: {
  occurrence: Occurrence
  onDone: () => void
}): ReactNode {
  const { decide, undo } = useDecide()
  const isOnline = useOnline()
  const now = useNow()
  const [attempt, setAttempt] = useState<{ isBusy?: boolean; failure?: string }>({})
  const [rejecting, setRejecting] = useState<Occurrence | null>(null)
  const [praising, setPraising] = useState<Occurrence | null>(null)

  const { status, decidedAt } = occurrence
  const disabled = !isOnline || attempt.isBusy === true
  const isDecided = status === 'approved' || status === 'rejected' || status === 'excused'
  const canUndo = decidedAt !== null && now <= after(new Date(decidedAt), UNDO_DAYS * DAY_MS)

  async function handle(action: 'approve' | 'mark-done' | 'excuse' | 'undo'): Promise<void> {
    setAttempt({ isBusy: true })
    try {
      if (action !== 'undo') await decide({ action, occurrence })
      else if (!(await undo(occurrence))) return setAttempt({})
      onDone()
    } catch (error) {
      setAttempt({ failure: errorText(error) })
    }
  }

  if (isDecided && status !== 'rejected' && !canUndo) return null
  return (
    <View className="gap-3">
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message={t('common.needsConnection')} />
      )}
      {isOnline && attempt.failure ? <Banner tone="danger" message={attempt.failure} /> : null}
      {status === 'submitted' && (
        <ReviewButtons
          disabled={disabled}
          onReject={() => setRejecting(occurrence)}
          onApprove={() => handle('approve')}
          onPraise={() => setPraising(occurrence)}
        />
      )}
      {UNFINISHED.includes(status) && (
        <>
          <Text variant="caption">{t('review.unfinishedHint')}</Text>
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="secondary"
              label={t('review.excuse')}
              disabled={disabled}
              className="grow"
              onPress={() => handle('excuse')}
            />
            <Button
              icon="checkmark"
              label={t('review.markDone')}
              disabled={disabled}
              className="grow-2"
              onPress={() => handle('mark-done')}
            />
          </View>
        </>
      )}
      {isDecided && canUndo && (
        <Button
          variant={status === 'rejected' ? 'plain' : 'secondary'}
          icon="arrow-undo"
          label={t(`review.undoOf.${status}`)}
          disabled={disabled}
          onPress={() => handle('undo')}
        />
      )}
      {praising && (
        <PraiseSheet
          caption={praising.title}
          onApprove={(praise) =>
            decide({ action: 'approve', occurrence: praising, praise }).then(onDone)
          }
          onClose={() => setPraising(null)}
        />
      )}
      {rejecting && (
        <RejectSheet
          occurrence={rejecting}
          onClose={() => setRejecting(null)}
          onRejected={onDone}
        />
      )}
    </View>
  )
}
