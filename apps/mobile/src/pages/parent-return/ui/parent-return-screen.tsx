import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useActiveSignIn } from '@/entities/session'
import { SignInForm } from '@/features/sign-in'
import { t } from '@/shared/i18n'

/** The e-mail stays editable: it may have changed since the hand-over, or the co-parent may sign in. */
export function ParentReturnScreen(): ReactNode {
  return (
    <SignInForm
      disableAutofill
      title={t('handOver.return.title')}
      intro={t('handOver.return.intro')}
      defaultEmail={useActiveSignIn()?.handOver?.parentEmail}
      onForgotPassword={() => router.push('/parent-reset')}
    />
  )
}
