import { MAX_VIDEO_SEC, type MediaType } from '@tidyjar/api/inputs/proof'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { IconButton } from '@/shared/ui/icon-button'
import { Spinner } from '@/shared/ui/spinner'
import { useCamera } from '../lib/camera'
import { gallery } from '../lib/gallery'
import type { Checklist } from '../model/use-checklist'
import { useCountdown } from '../model/use-countdown'
import type { Draft } from '../model/use-draft'
import { useLeaveGuard } from '../model/use-leave-guard'
import { Countdown } from './countdown'
import { LabeledProgress } from './labeled-progress'
import { NoCamera } from './no-camera'
import { Shutter } from './shutter'
import { TaskFrame } from './task-frame'

const SIDE_BUTTON = { tone: 'primary', className: 'size-14 bg-primary-tint' } as const

interface Props {
  occurrence: Occurrence
  checklist: Checklist
  mediaType: MediaType
  draft: Draft
}

export function CameraStep({ occurrence, checklist, mediaType, draft }: Props): ReactNode {
  const camera = useCamera(mediaType)
  const [isCapturing, setIsCapturing] = useState(false)
  const isPreparing = draft.preparing !== undefined
  const isBusy = isCapturing || isPreparing
  const isRecording = mediaType === 'video' && isCapturing && !isPreparing
  const leftSec = useCountdown(isRecording)
  useLeaveGuard(isRecording ? mediaType : undefined)

  function handleShutter(): void {
    draft.clear()
    setIsCapturing(true)
    void draft
      .take(mediaType === 'photo' ? camera.takePhoto() : camera.record())
      .then(() => setIsCapturing(false))
  }

  const pick = {
    icon: 'images',
    label: t('capture.gallery'),
    disabled: isBusy,
    onPress: () => void draft.take(gallery.pick(mediaType, occurrence.id)),
  } as const
  const frame = { occurrence, checklist, problem: draft.problem }
  const shrinking = draft.preparing ? (
    <LabeledProgress label={t('capture.shrinking')} share={draft.preparing} />
  ) : null

  if (camera.state === 'denied' || camera.state === 'unavailable') {
    return (
      <TaskFrame {...frame} controls={shrinking ?? <Button {...pick} loading={isPreparing} />}>
        <NoCamera camera={camera} />
      </TaskFrame>
    )
  }

  const controls = (
    <>
      {camera.isMuted && <Banner icon="mic-off" message={t('capture.noSound')} />}
      <View className="flex-row items-center justify-evenly">
        <IconButton {...SIDE_BUTTON} {...pick} />
        <Shutter
          action={isRecording ? 'stop' : mediaType}
          // A double tap must not end a video before it has a frame.
          disabled={isRecording ? leftSec === MAX_VIDEO_SEC : isBusy || camera.state !== 'ready'}
          onPress={isRecording ? camera.stopRecording : handleShutter}
        />
        <View className="size-14">
          {camera.flip && (
            <IconButton
              {...SIDE_BUTTON}
              icon="camera-reverse"
              label={t('capture.flip')}
              disabled={isBusy}
              onPress={camera.flip}
            />
          )}
        </View>
      </View>
    </>
  )
  return (
    <TaskFrame {...frame} controls={shrinking ?? controls}>
      {camera.viewfinder}
      {mediaType === 'video' && <Countdown leftSec={leftSec} isRecording={isRecording} />}
      {(isPreparing || camera.state === 'starting') && (
        <View className="absolute inset-0 justify-center bg-muted">
          <Spinner large />
        </View>
      )}
    </TaskFrame>
  )
}
