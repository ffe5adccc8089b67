import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useJoinedChildren } from '@/entities/session'
import { PinEntry } from '@/features/enter-pin'
import { setActiveMember } from '@/shared/api/session'
import { t } from '@/shared/i18n'
import { Screen } from '@/shared/ui/screen'

export function UnlockProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const signIn = useJoinedChildren().find(({ memberId }) => memberId === id)
  if (!signIn) return <Redirect href="/" />

  const { profile } = signIn
  return (
    <Screen exit="back" title={profile.displayName} pageTitle={t('children.pinSheet.label')}>
      <PinEntry
        signIn={signIn}
        child={{ ...profile, hasPin: profile.pinVersion !== null }}
        prompt={t('sharedDevice.pin.intro')}
        onVerified={() => setActiveMember(id)}
      />
    </Screen>
  )
}
