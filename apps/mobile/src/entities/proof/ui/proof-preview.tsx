import type { ProofType } from '@tidyjar/api/inputs/task'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { useMedia } from '../model/use-media'
import { MediaGapView } from './media-gap-view'
import { Photo } from './photo'
import { ProofViewer } from './proof-viewer'
import { useIsRoomy } from './use-is-roomy'

interface TileProps {
  proofId: string
  label: string
  isRoomy: boolean
  onOpen: () => void
}

function PhotoTile({ proofId, label, isRoomy, onOpen }: TileProps): ReactNode {
  const { state, reportFailure, retry } = useMedia(proofId, 'preview')
  if (typeof state === 'string')
    return <MediaGapView gap={state} mediaType="photo" onRetry={retry} />
  return (
    <Pressable
      aria-label={t('proofs.photo.open', { label })}
      className="size-full web:-outline-offset-4"
      onPress={onOpen}
    >
      <Photo source={state} label={label} fit="cover" onError={reportFailure} />
      {isRoomy && (
        <View className="absolute right-3 bottom-3 rounded-full bg-scrim p-2">
          <Icon name="expand" tone="white" size={18} />
        </View>
      )}
    </Pressable>
  )
}

/** Nothing of a video is downloaded until it is played. */
function VideoTile({ label, isRoomy, onOpen }: TileProps): ReactNode {
  return (
    <Pressable
      aria-label={t('proofs.video.open', { label })}
      className="size-full items-center justify-center gap-2.5 bg-primary-tint web:-outline-offset-4"
      onPress={onOpen}
    >
      <View
        className={twMerge(
          'items-center justify-center rounded-full bg-primary',
          isRoomy ? 'size-18 pl-1' : 'size-7 pl-0.5',
        )}
      >
        <Icon name="play" tone="onPrimary" size={isRoomy ? 34 : 14} />
      </View>
      {isRoomy && (
        <Text variant="strong" tone="primary">
          {t('proofs.video.play')}
        </Text>
      )}
    </Pressable>
  )
}

interface Props {
  /** Null once the photo or video is deleted. */
  proofId: string | null
  proofType: ProofType
  label: string
  canDelete?: boolean
}

/** Fills its parent. A tap opens the photo or plays the video, full screen. */
export function ProofPreview({ proofId, proofType, label, canDelete }: Props): ReactNode {
  // An id and not a flag, since a list may hand this row another proof while the viewer is open.
  const [openedId, setOpenedId] = useState<string>()
  const [isRoomy, handleLayout] = useIsRoomy()
  if (openedId && openedId !== proofId) setOpenedId(undefined)
  if (proofType === 'none') return null
  const Tile = proofType === 'photo' ? PhotoTile : VideoTile
  return (
    <View className="size-full overflow-hidden bg-muted" onLayout={handleLayout}>
      {proofId ? (
        <Tile
          proofId={proofId}
          label={label}
          isRoomy={isRoomy}
          onOpen={() => setOpenedId(proofId)}
        />
      ) : (
        <MediaGapView gap="deleted" mediaType={proofType} />
      )}
      {openedId && (
        <ProofViewer
          proofId={openedId}
          mediaType={proofType}
          label={label}
          canDelete={canDelete}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </View>
  )
}
