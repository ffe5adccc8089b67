import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import type { ProofFile } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Text } from '@/shared/ui/text'
import { useSend } from '../model/use-send'
import { LabeledProgress } from './labeled-progress'
import { Preview } from './preview'
import { TaskFrame } from './task-frame'

interface Props {
  occurrence: Occurrence
  file: ProofFile
  onRetake: () => void
}

export function SendStep({ occurrence, file, onRetake }: Props): ReactNode {
  const { send, progress, problem } = useSend(occurrence, file)
  const isSending = progress !== undefined
  const controls = (
    <>
      <View className="min-h-10 justify-center">
        {isSending ? (
          <LabeledProgress label={t(`capture.${file.mediaType}.sending`)} share={progress} />
        ) : (
          <Text variant="caption" className="text-center">
            {t('capture.whoSees')}
          </Text>
        )}
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          className="px-7"
          label={t('capture.retake')}
          disabled={isSending}
          onPress={onRetake}
        />
        <Button
          icon="paper-plane"
          className="flex-1"
          label={t('capture.send')}
          loading={isSending}
          onPress={send}
        />
      </View>
    </>
  )
  return (
    <TaskFrame occurrence={occurrence} problem={problem} controls={controls}>
      <Preview file={file} />
    </TaskFrame>
  )
}
