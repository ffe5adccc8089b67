import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { useActiveSignIn } from '@/entities/session'
import { PinEntry } from '@/features/enter-pin'
import { setActiveMember } from '@/shared/api/session'
import { t } from '@/shared/i18n'
import { Screen } from '@/shared/ui/screen'

/** Verifies the first child's PIN before the picker opens, so that they can switch back offline. */
export function ShareDeviceScreen(): ReactNode {
  const signIn = useActiveSignIn()
  const [child] = useFamily().children
  if (!signIn || !child || signIn.handOver) return <Redirect href="/" />
  return (
    <Screen exit="back" title={t('sharedDevice.share')}>
      <PinEntry
        signIn={signIn}
        child={child}
        prompt={t('sharedDevice.shareIntro')}
        onVerified={() => setActiveMember(null)}
      />
    </Screen>
  )
}
