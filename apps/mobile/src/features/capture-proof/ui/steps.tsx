import type { ReactNode } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { useDraft } from '../model/use-draft'
import { CameraStep } from './camera-step'
import { SendStep } from './send-step'

export default function Steps({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const mediaType = occurrence.proofType === 'video' ? 'video' : 'photo'
  const draft = useDraft(occurrence.id, mediaType)
  return draft.file ? (
    <SendStep occurrence={occurrence} file={draft.file} onRetake={draft.clear} />
  ) : (
    <CameraStep key={mediaType} occurrence={occurrence} mediaType={mediaType} draft={draft} />
  )
}
