import { signInInput } from '@tidyjar/api/inputs/auth'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { typedEmail, useSignIn } from '@/entities/session'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button } from '@/shared/ui/button'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'

export function SignInScreen(): ReactNode {
  const { form, submit } = useZodForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
    onSubmit: useSignIn().mutateAsync,
  })
  const { control, setFocus } = form

  function handleForgot(): void {
    typedEmail.set(form.getValues('email'))
    router.push('/forgot-password')
  }

  const footer = (
    <>
      <SubmitButton control={control} label={t('auth.signIn.submit')} onPress={submit} />
      <Button
        variant="plain"
        label={t('auth.signIn.switch')}
        onPress={() => router.replace('/sign-up')}
      />
    </>
  )
  return (
    <Screen exit="back" title={t('auth.signIn.title')} footer={footer}>
      <TextField
        autoFocus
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
        {...KEYBOARDS.password}
        onSubmitEditing={submit}
      />
      <Button
        variant="plain"
        className="-mt-2 self-end"
        label={t('auth.signIn.forgot')}
        onPress={handleForgot}
      />
    </Screen>
  )
}
