import * as Clipboard from 'expo-clipboard'
import type { ReactNode } from 'react'
import { Share, View } from 'react-native'
import { useRenewJoinCode, type Child, type JoinCode } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Text } from '@/shared/ui/text'
import { showError, showToast } from '@/shared/ui/toast'

async function copy(code: string): Promise<void> {
  await Clipboard.setStringAsync(code)
  showToast({ message: t('children.joinCode.copied') })
}

async function share(code: string): Promise<void> {
  // Most desktop browsers have no share sheet.
  await Share.share({ message: t('children.joinCode.shareText', { code }) }).catch(() => copy(code))
}

export function JoinCodeCard({
  child,
  firstCode,
}: {
  child: Child
  firstCode?: JoinCode
}): ReactNode {
  const format = useFormat()
  const renewal = useRenewJoinCode()
  const joinCode = renewal.data ?? firstCode
  const name = child.displayName
  return (
    <Card className="items-center p-5">
      <Avatar person={child} size={64} />
      <Text variant="section" className="text-center">
        {t('children.joinCode.heading', { name })}
      </Text>
      <Text tone="soft" className="text-center">
        {t(joinCode ? 'children.joinCode.steps' : 'children.joinCode.hidden', { name })}
      </Text>
      {joinCode && (
        <>
          <View className="items-center gap-1 self-stretch rounded-2xl bg-primary-tint px-2 py-4">
            <Text
              selectable
              testID="join-code"
              variant="title"
              tone="primary"
              className="tracking-widest"
            >
              {joinCode.code.replace(/.{4}/, '$&-')}
            </Text>
            <Text variant="caption">
              {t('children.joinCode.validUntil', {
                day: format.day(format.dayOf(joinCode.expiresAt), 'short'),
              })}
            </Text>
          </View>
          <View className="flex-row gap-3 self-stretch">
            <Button
              small
              variant="secondary"
              icon="copy-outline"
              label={t('children.joinCode.copy')}
              className="flex-1"
              onPress={() => copy(joinCode.code)}
            />
            <Button
              small
              variant="secondary"
              icon="share-outline"
              label={t('children.joinCode.share')}
              className="flex-1"
              onPress={() => share(joinCode.code)}
            />
          </View>
        </>
      )}
      <Button
        variant={joinCode ? 'plain' : 'primary'}
        icon="refresh"
        label={t('children.joinCode.make')}
        loading={renewal.isPending}
        onPress={() => renewal.mutate(child.id, { onError: showError })}
      />
    </Card>
  )
}
