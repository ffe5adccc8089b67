import { useKeepAwake } from 'expo-keep-awake'
import type { ReactNode } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { useChecklist } from '../model/use-checklist'
import { useDraft } from '../model/use-draft'
import { CameraStep } from './camera-step'
import { SendStep } from './send-step'

export default function Steps({ occurrence }: { occurrence: Occurrence }): ReactNode {
  // A phone's auto-lock can be 30 seconds, which would end a recording or its compression.
  useKeepAwake('capture-proof', { suppressDeactivateWarnings: true })
  const mediaType = occurrence.proofType === 'video' ? 'video' : 'photo'
  const draft = useDraft(occurrence.id, mediaType)
  const task = { occurrence, checklist: useChecklist(occurrence.checklist) }
  return draft.file || occurrence.proofType === 'none' ? (
    <SendStep {...task} file={draft.file} onRetake={draft.clear} />
  ) : (
    <CameraStep key={mediaType} {...task} mediaType={mediaType} draft={draft} />
  )
}
