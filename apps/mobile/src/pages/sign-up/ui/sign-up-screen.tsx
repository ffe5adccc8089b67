import { signUpInput } from '@tidyjar/api/inputs/auth'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useSignUp } from '@/entities/session'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button } from '@/shared/ui/button'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'

export function SignUpScreen(): ReactNode {
  const { form, submit } = useZodForm({
    schema: signUpInput,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: useSignUp().mutateAsync,
  })
  const { control, setFocus } = form
  const footer = (
    <>
      <SubmitButton control={control} label={t('auth.signUp.submit')} onPress={submit} />
      <Button
        variant="plain"
        label={t('auth.signUp.switch')}
        onPress={() => router.replace('/sign-in')}
      />
    </>
  )
  return (
    <Screen exit="back" title={t('auth.signUp.title')} footer={footer}>
      <TextField
        autoFocus
        control={control}
        name="displayName"
        label={t('auth.signUp.name')}
        autoComplete="given-name"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...KEYBOARDS.email}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.signUp.passwordHint')}
        {...KEYBOARDS.newPassword}
        onSubmitEditing={submit}
      />
    </Screen>
  )
}
