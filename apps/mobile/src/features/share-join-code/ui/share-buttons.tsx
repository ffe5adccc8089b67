import * as Clipboard from 'expo-clipboard'
import { useState, type ReactNode } from 'react'
import { Share, View } from 'react-native'
import { useServerInfo } from '@/entities/server'
import { t } from '@/shared/i18n'
import type { IconName } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { showToast } from '@/shared/ui/toast'
import { SendCodeSheet, type Channel } from './send-code-sheet'

async function copy(code: string): Promise<void> {
  await Clipboard.setStringAsync(code)
  showToast({ message: t('children.joinCode.copied') })
}

async function share(code: string): Promise<void> {
  // Most desktop browsers have no share sheet.
  await Share.share({ message: t('children.joinCode.shareText', { code }) }).catch(() => copy(code))
}

const ICONS = {
  copy: 'copy',
  share: 'share-social',
  email: 'mail',
  phone: 'chatbubble',
} satisfies Record<string, IconName>

function ShareButton({
  way,
  onPress,
}: {
  way: keyof typeof ICONS
  onPress: () => void
}): ReactNode {
  return (
    <Pressable className="flex-1 items-center gap-1" onPress={onPress}>
      <IconTile name={ICONS[way]} />
      <Text variant="label" tone="primary" className="text-center">
        {t(`children.joinCode.${way}`)}
      </Text>
    </Pressable>
  )
}

export function ShareButtons({ childId, code }: { childId: string; code: string }): ReactNode {
  const canSendSms = useServerInfo().data?.canSendSms
  const [channel, setChannel] = useState<Channel>()
  return (
    <View className="flex-row">
      <ShareButton way="copy" onPress={() => copy(code)} />
      <ShareButton way="share" onPress={() => share(code)} />
      <ShareButton way="email" onPress={() => setChannel('email')} />
      {canSendSms && <ShareButton way="phone" onPress={() => setChannel('phone')} />}
      {channel && (
        <SendCodeSheet
          childId={childId}
          code={code}
          channel={channel}
          onClose={() => setChannel(undefined)}
        />
      )}
    </View>
  )
}
