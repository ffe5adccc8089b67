import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'
import { removeSubmission, updateSubmission } from '../model/queue'
import { useOwnSubmissions } from '../model/use-queue'

/** Each refusal, with its file kept until the child decides. Its task may have left today's list. */
export function RefusedSubmissions(): ReactNode {
  return useOwnSubmissions()
    .filter(({ refusal }) => refusal !== undefined)
    .map(({ id, title, refusal }) => (
      <Card key={id}>
        <View role="alert" className="flex-row gap-3">
          <IconTile name="alert-circle" tone="danger" />
          <View className="flex-1">
            <Text variant="strong">{t('uploads.refused', { title })}</Text>
            <Text variant="caption">{refusal}</Text>
          </View>
        </View>
        <View className="flex-row gap-3">
          <Button
            variant="plain"
            className="flex-1"
            label={t('uploads.remove')}
            onPress={() => removeSubmission(id).catch(showError)}
          />
          <Button
            small
            variant="secondary"
            className="flex-1"
            label={t('uploads.tryAgain')}
            onPress={() => updateSubmission(id, { refusal: undefined }).catch(showError)}
          />
        </View>
      </Card>
    ))
}
