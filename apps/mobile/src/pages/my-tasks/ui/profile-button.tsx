import { router, type Href } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { useActiveSignIn, useJoinedChildren, type JoinedChild } from '@/entities/session'
import { LanguagePicker } from '@/features/choose-language'
import { useConfirmSignOut } from '@/features/sign-out'
import { setActiveMember } from '@/shared/api/session'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Button } from '@/shared/ui/button'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'

/** Shows the siblings' avatars, so that a child who can't read finds their own. */
function SwitchButton({ siblings }: { siblings: JoinedChild[] }): ReactNode {
  return (
    <Pressable
      aria-label={t('sharedDevice.switch')}
      className="items-center gap-3 rounded-3xl bg-primary-tint p-4"
      onPress={() => setActiveMember(null).catch(showError)}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <Icon name="swap-horizontal" tone="primary" size={40} />
        {siblings.map(({ memberId, profile }) => (
          <Avatar key={memberId} person={profile} size={64} />
        ))}
      </View>
      <Text variant="section" tone="primary">
        {t('sharedDevice.switch')}
      </Text>
    </Pressable>
  )
}

/** Signing out needs a new code from a parent, so it lies three deliberate taps away. */
export function ProfileButton({ child }: { child: Child }): ReactNode {
  const family = useFamily()
  const isHandedOver = useActiveSignIn()?.handOver !== undefined
  const siblings = useJoinedChildren().filter(({ memberId }) => memberId !== child.id)
  const isShared = siblings.length > 0
  const handleSignOut = useConfirmSignOut()
  const [isOpen, setIsOpen] = useState(false)
  const handleClose = (): void => setIsOpen(false)

  function handleNavigate(href: Href): void {
    handleClose()
    router.push(href)
  }

  return (
    <>
      <Pressable
        aria-label={t('myTasks.profile')}
        className="rounded-full"
        onPress={() => setIsOpen(true)}
      >
        <Avatar person={child} />
        {(isShared || isHandedOver) && (
          <View className="absolute -right-1 -bottom-1 size-6 items-center justify-center rounded-full border-2 border-page bg-primary-tint">
            <Icon name="swap-horizontal" tone="primary" size={14} />
          </View>
        )}
      </Pressable>
      {isOpen && (
        <Sheet
          title={child.displayName}
          caption={family.name}
          leading={<Avatar person={child} />}
          onClose={handleClose}
        >
          {isShared && <SwitchButton siblings={siblings} />}
          <Button icon="checkbox" label={t('myTasks.backToTasks')} onPress={handleClose} />
          {!isShared && !isHandedOver && (
            <Button
              variant="secondary"
              icon="people"
              label={t('sharedDevice.share')}
              onPress={() => handleNavigate('/share-device')}
            />
          )}
          <LanguagePicker />
          {isHandedOver ? (
            <Button
              variant="secondary"
              icon="lock-closed"
              label={t('handOver.return.action')}
              onPress={() => handleNavigate('/parent-return')}
            />
          ) : (
            <Button variant="plain" label={t('auth.signOut.action')} onPress={handleSignOut} />
          )}
        </Sheet>
      )}
    </>
  )
}
