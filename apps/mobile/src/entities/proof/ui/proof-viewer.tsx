import type { MediaType } from '@tidyjar/api/inputs/proof'
import { StatusBar } from 'expo-status-bar'
import { lazy, Suspense, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '@/shared/i18n'
import { errorText } from '@/shared/lib/error-text'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { confirm, DialogHost } from '@/shared/ui/dialog'
import { IconButton } from '@/shared/ui/icon-button'
import { Modal } from '@/shared/ui/modal'
import { Text } from '@/shared/ui/text'
import { useDeleteProof } from '../model/use-delete-proof'
import { useMedia } from '../model/use-media'
import { MediaGapView } from './media-gap-view'
import { Photo } from './photo'

const VideoPlayer = lazy(() => import('./video-player'))

interface ShownProof {
  proofId: string
  mediaType: MediaType
  label: string
}

function FullMedia({ proofId, mediaType, label }: ShownProof): ReactNode {
  const { state, reportFailure, retry } = useMedia(proofId, 'full')
  if (typeof state === 'string')
    return <MediaGapView gap={state} mediaType={mediaType} tone="white" onRetry={retry} />
  return mediaType === 'photo' ? (
    <ScrollView maximumZoomScale={4} contentContainerClassName="size-full">
      <Photo source={state} label={label} fit="contain" onError={reportFailure} />
    </ScrollView>
  ) : (
    <Suspense fallback={<MediaGapView gap="loading" mediaType="video" tone="white" />}>
      <VideoPlayer source={state} onError={reportFailure} />
    </Suspense>
  )
}

export function ProofViewer({
  canDelete,
  onClose,
  ...proof
}: ShownProof & { canDelete?: boolean; onClose: () => void }): ReactNode {
  const { proofId, mediaType, label } = proof
  const { top, bottom, left, right } = useSafeAreaInsets()
  const isOnline = useOnline()
  const deletion = useDeleteProof()

  async function handleDelete(): Promise<void> {
    const isSure = await confirm({
      title: t(`proofs.${mediaType}.deleteTitle`),
      message: t('proofs.deleteMessage'),
      label: t('proofs.deleteConfirm'),
      variant: 'danger',
    })
    if (isSure) deletion.mutate(proofId, { onSuccess: onClose })
  }

  return (
    <Modal label={label} onClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-2 p-2.5">
          <IconButton icon="close" tone="white" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="strong" tone="white" numberOfLines={2} className="flex-1">
            {label}
          </Text>
          {canDelete && (
            <IconButton
              icon="trash-outline"
              tone="white"
              label={t(`proofs.${mediaType}.delete`)}
              disabled={!isOnline || deletion.isPending}
              onPress={handleDelete}
            />
          )}
        </View>
        <View className="gap-2 px-5">
          {canDelete && !isOnline && (
            <Banner tone="warning" message={t('common.needsConnection')} />
          )}
          {deletion.error && <Banner tone="danger" message={errorText(deletion.error)} />}
        </View>
        <View className="flex-1">
          <FullMedia {...proof} />
        </View>
      </View>
      <DialogHost />
    </Modal>
  )
}
