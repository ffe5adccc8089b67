import type { MediaType } from '@tidyjar/api/inputs/proof'
import { useCallback, useEffect, useState } from 'react'
import type { ProofFile } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { draftFiles } from '../lib/files'
import { CaptureProblem, type Capture } from './capture'
import { prepare } from './prepare'
import { recoveredPick } from './recovered-pick'

interface DraftState {
  file?: ProofFile
  /** From 0 to 1, while a capture is being compressed. */
  preparing?: number
  problem?: string
}

export interface Draft extends DraftState {
  /** Takes what the camera or the gallery gives. A failure becomes the `problem`. */
  take: (source: Promise<Capture | undefined>) => Promise<void>
  clear: () => void
}

/** The photo or video between the shutter and Send. */
export function useDraft(occurrenceId: string, mediaType: MediaType): Draft {
  const [state, setState] = useState<DraftState>({})

  const take = useCallback<Draft['take']>(
    async (source) => {
      try {
        const capture = await source
        if (!capture) return
        setState({ preparing: 0 })
        setState({ file: await prepare(capture, (preparing) => setState({ preparing })) })
      } catch (error) {
        const isKnown = error instanceof CaptureProblem
        setState({ problem: isKnown ? error.message : t(`capture.${mediaType}.failed`) })
      }
    },
    [mediaType],
  )

  useEffect(() => {
    function claim(): void {
      const pick = recoveredPick.get()
      if (pick?.occurrenceId !== occurrenceId) return
      recoveredPick.set(undefined)
      void take(Promise.resolve(pick.capture))
    }
    claim()
    return recoveredPick.subscribe(claim)
  }, [occurrenceId, take])

  const { file } = state
  useEffect(() => file && (() => draftFiles.discard(file.uri)), [file])

  return { ...state, take, clear: () => setState({}) }
}
