import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import type { ProofFile } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Icon } from '@/shared/ui/icon'
import { LiveText } from '@/shared/ui/text'
import type { Checklist } from '../model/use-checklist'
import { useSend } from '../model/use-send'
import { LabeledProgress } from './labeled-progress'
import { Preview } from './preview'
import { TaskFrame } from './task-frame'

interface Props {
  occurrence: Occurrence
  checklist: Checklist
  /** Undefined for a task that needs no proof. */
  file: ProofFile | undefined
  onRetake: () => void
}

export function SendStep({ occurrence, checklist, file, onRetake }: Props): ReactNode {
  const { send, progress, problem } = useSend(occurrence, file)
  const isSending = progress !== undefined
  const { uncheckedCount } = checklist
  const controls = (
    <>
      <View className="min-h-10 justify-center">
        {isSending && file ? (
          <LabeledProgress label={t(`capture.${file.mediaType}.sending`)} share={progress} />
        ) : (
          <LiveText variant="caption" className="text-center">
            {uncheckedCount > 0
              ? t('capture.checklist.remaining', { count: uncheckedCount })
              : t('capture.whoSees')}
          </LiveText>
        )}
      </View>
      <View className="flex-row gap-3">
        {file && (
          <Button
            variant="secondary"
            className="px-7"
            label={t('capture.retake')}
            disabled={isSending}
            onPress={onRetake}
          />
        )}
        <Button
          icon="paper-plane"
          className="flex-1"
          label={t('capture.send')}
          loading={isSending}
          disabled={uncheckedCount > 0}
          onPress={send}
        />
      </View>
    </>
  )
  return (
    <TaskFrame occurrence={occurrence} checklist={checklist} problem={problem} controls={controls}>
      {file ? (
        <Preview file={file} />
      ) : (
        <View className="grow items-center justify-center bg-primary-tint">
          <Icon name={occurrence.icon} tone="primary" size={112} />
        </View>
      )}
    </TaskFrame>
  )
}
