import { signInInput } from '@tidyjar/api/inputs/auth'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { typedEmail, useSignIn } from '@/entities/session'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button, type ButtonProps } from '@/shared/ui/button'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'

// Browsers ignore `off` on a password field, but don't prefill one marked `new-password`.
const NO_AUTOFILL = { autoComplete: Platform.OS === 'web' ? 'new-password' : 'off' } as const

interface Props {
  title: string
  intro?: string
  defaultEmail?: string
  /** Asks the system not to fill in a saved password, since a child may be holding the device. */
  disableAutofill?: boolean
  secondaryAction?: Pick<ButtonProps, 'label' | 'onPress'>
  onForgotPassword: () => void
}

/** A full screen on which a parent signs in with e-mail and password. */
export function SignInForm({
  title,
  intro,
  defaultEmail = '',
  disableAutofill,
  secondaryAction,
  onForgotPassword,
}: Props): ReactNode {
  const { form, submit } = useZodForm({
    schema: signInInput,
    defaultValues: { email: defaultEmail, password: '' },
    onSubmit: useSignIn().mutateAsync,
  })
  const { control, setFocus } = form

  function handleForgot(): void {
    typedEmail.set(form.getValues('email'))
    onForgotPassword()
  }

  const footer = (
    <>
      <SubmitButton control={control} label={t('auth.signIn.submit')} onPress={submit} />
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
    </>
  )
  return (
    <Screen exit="back" title={title} footer={footer}>
      {intro ? <Text tone="soft">{intro}</Text> : null}
      <TextField
        autoFocus={!defaultEmail}
        control={control}
        name="email"
        label={t('auth.email')}
        {...KEYBOARDS.email}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        autoFocus={Boolean(defaultEmail)}
        control={control}
        name="password"
        label={t('auth.password')}
        {...KEYBOARDS.password}
        {...(disableAutofill && NO_AUTOFILL)}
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
