import { joinInput, pinField } from '@tidyjar/api/inputs/auth'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import { useJoin } from '@/entities/session'
import { t } from '@/shared/i18n'
import { hasCode } from '@/shared/lib/error-text'
import { blankOr, useZodForm } from '@/shared/lib/form'
import { Banner } from '@/shared/ui/banner'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { IconTile } from '@/shared/ui/icon-tile'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { useLockout } from '../model/use-lockout'
import { ScanButton } from './scan-button'

const schema = z.object({ code: joinInput.shape.code, pin: blankOr(pinField) })

export function JoinScreen(): ReactNode {
  const join = useJoin()
  const { minutesLeft, lockUntil } = useLockout()
  const [needsPin, setNeedsPin] = useState(false)

  function handleRefusal(error: unknown): void {
    if (hasCode(error, 'JOIN_LOCKED') && error.lockedUntil) lockUntil(error.lockedUntil)
    else if (!needsPin && hasCode(error, 'PIN_REQUIRED')) setNeedsPin(true)
    else throw error
  }

  const { form, submit } = useZodForm({
    schema,
    defaultValues: { code: '', pin: '' },
    onSubmit: (input) => join.mutateAsync(input).catch(handleRefusal),
  })

  function handleScan(code: string): void {
    form.setValue('code', code)
    submit()
  }

  const isLocked = minutesLeft > 0
  const shared = {
    control: form.control,
    large: true,
    autoFocus: true,
    editable: !isLocked,
    onSubmitEditing: submit,
  }
  return (
    <Screen
      exit="back"
      title={t('auth.join.title')}
      footer={
        <SubmitButton
          control={form.control}
          label={t('auth.join.submit')}
          disabled={isLocked}
          onPress={submit}
        />
      }
    >
      <View className="items-center gap-3 py-4">
        <IconTile large name={needsPin ? 'lock-closed' : 'key'} />
        <Text tone="soft" className="text-center text-lg">
          {t(needsPin ? 'auth.join.pinIntro' : 'auth.join.intro')}
        </Text>
      </View>
      <TextField {...shared} name="code" label={t('auth.join.code')} {...KEYBOARDS.code} />
      {needsPin && (
        <TextField
          {...shared}
          secureTextEntry
          name="pin"
          label={t('auth.join.pin')}
          {...KEYBOARDS.digits}
        />
      )}
      {!needsPin && !isLocked && <ScanButton onScan={handleScan} />}
      {isLocked && (
        <Banner tone="danger" icon="time" message={t('auth.join.locked', { count: minutesLeft })} />
      )}
    </Screen>
  )
}
