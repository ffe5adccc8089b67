import { useEffect, useState } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { queueSubmission, useQueuedSubmissions, type ProofFile } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { goBack } from '@/shared/lib/go-back'
import { showToast } from '@/shared/ui/toast'
import { useLeaveGuard } from './use-leave-guard'

interface Sending {
  send: () => void
  /** From 0 to 1, once Send has been pressed. */
  progress?: number
  problem?: string
}

/** Hands the file to the queue and watches its first try. Unless that is refused, the screen closes. */
export function useSend({ id, title }: Occurrence, file: ProofFile | undefined): Sending {
  const [step, setStep] = useState<
    'unsent' | 'saving' | 'notSaved' | 'queued' | 'sent' | 'waiting'
  >('unsent')
  // Without a list to compare with, an item leaves this map as soon as the server has it.
  const queued = useQueuedSubmissions().get(id)
  if (step === 'queued' && !queued) setStep('sent')
  if (step === 'queued' && queued?.status === 'waiting') setStep('waiting')

  const isUnsent = step === 'unsent' || step === 'saving' || step === 'notSaved'
  useLeaveGuard(isUnsent ? file?.mediaType : undefined)
  useEffect(() => {
    if (step !== 'sent' && step !== 'waiting') return
    showToast({ message: t(`capture.${step}`), icon: step === 'sent' ? undefined : 'cloud-upload' })
    goBack()
  }, [step])

  function send(): void {
    setStep('saving')
    queueSubmission({ occurrenceId: id, title, file }).then(
      () => setStep('queued'),
      () => setStep('notSaved'),
    )
  }

  if (step === 'unsent') return { send }
  if (step === 'notSaved') return { send, problem: t('capture.problems.notSaved') }
  if (step === 'queued' && queued?.refusal) return { send, problem: queued.refusal }
  return { send, progress: step === 'sent' ? 1 : (queued?.progress ?? 0) }
}
