import type { MediaType } from '@tidyjar/api/inputs/proof'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Icon, type IconName } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Spinner } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import type { MediaGap } from '../model/use-media'
import { useIsRoomy } from './use-is-roomy'

const ICONS: Record<Exclude<MediaGap, 'loading'>, IconName> = {
  offline: 'cloud-offline',
  failed: 'refresh',
  unsupported: 'alert-circle',
  deleted: 'eye-off',
}

interface Props {
  gap: MediaGap
  mediaType: MediaType
  tone?: 'soft' | 'white'
  onRetry?: () => void
}

/** Stands where a photo or video would be, and says why it isn't. */
export function MediaGapView({ gap, mediaType, tone = 'soft', onRetry }: Props): ReactNode {
  const [isRoomy, onLayout] = useIsRoomy()
  const box = { className: 'size-full items-center justify-center gap-2', onLayout }
  if (gap === 'loading') {
    return (
      <View {...box}>
        <Spinner tone={tone} large={isRoomy} />
      </View>
    )
  }
  const message = t(`proofs.${mediaType}.${gap}`)
  const content = (
    <>
      <Icon name={ICONS[gap]} tone={tone} size={isRoomy ? 32 : 20} />
      {isRoomy && (
        <Text tone={tone} className="max-w-xs px-5 text-center">
          {message}
        </Text>
      )}
    </>
  )
  return gap === 'deleted' ? (
    <View {...box} accessible role="img" aria-label={message}>
      {content}
    </View>
  ) : (
    <Pressable {...box} aria-label={message} onPress={onRetry}>
      {content}
    </Pressable>
  )
}
