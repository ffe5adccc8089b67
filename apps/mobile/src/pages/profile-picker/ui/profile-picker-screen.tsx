import { router } from 'expo-router'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { useJoinedChildren, type JoinedChild } from '@/entities/session'
import { setActiveMember } from '@/shared/api/session'
import { MAX_SIGN_INS } from '@/shared/api/session-storage'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Banner } from '@/shared/ui/banner'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Screen, ScreenTitle } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'

type TileProps = PropsWithChildren<{ label: string; onPress: () => void }>

function ProfileTile({ label, onPress, children }: TileProps): ReactNode {
  return (
    <Pressable aria-label={label} className="w-32 items-center gap-2" onPress={onPress}>
      {children}
      <Text variant="section" numberOfLines={2} className="max-w-full text-center">
        {label}
      </Text>
    </Pressable>
  )
}

export function ProfilePickerScreen(): ReactNode {
  const joinedChildren = useJoinedChildren()
  const isFull = joinedChildren.length >= MAX_SIGN_INS

  function handleSelect({ memberId, profile }: JoinedChild): void {
    // A parent may remove the PIN of a child who no longer shares the device.
    if (joinedChildren.length === 1 && !profile.pinVersion)
      setActiveMember(memberId).catch(showError)
    else router.push(`/profiles/${memberId}`)
  }

  return (
    <Screen wide>
      <View className="grow justify-center gap-10 py-6">
        <View className="items-center gap-1">
          <ScreenTitle variant="title" className="text-center">
            {t('sharedDevice.picker.title')}
          </ScreenTitle>
          <Text tone="soft" className="text-lg">
            {t('sharedDevice.picker.intro')}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-center gap-6">
          {joinedChildren.map((child) => (
            <ProfileTile
              key={child.memberId}
              label={child.profile.displayName}
              onPress={() => handleSelect(child)}
            >
              <Avatar person={child.profile} size={120} />
            </ProfileTile>
          ))}
          {!isFull && (
            <ProfileTile
              label={t('sharedDevice.picker.add')}
              onPress={() => router.push('/profiles/new')}
            >
              <View className="size-30 items-center justify-center rounded-full bg-primary-tint">
                <Icon name="add" tone="primary" size={56} />
              </View>
            </ProfileTile>
          )}
        </View>
        {isFull && <Banner message={t('sharedDevice.picker.full', { limit: MAX_SIGN_INS })} />}
      </View>
    </Screen>
  )
}
