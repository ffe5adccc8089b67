import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { SignInForm } from '@/features/sign-in'
import { t } from '@/shared/i18n'

export function SignInScreen(): ReactNode {
  return (
    <SignInForm
      title={t('auth.signIn.title')}
      secondaryAction={{
        label: t('auth.signIn.switch'),
        onPress: () => router.replace('/sign-up'),
      }}
      onForgotPassword={() => router.push('/forgot-password')}
    />
  )
}
