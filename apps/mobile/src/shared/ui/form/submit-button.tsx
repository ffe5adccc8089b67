import type { ReactNode } from 'react'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { t } from '../../i18n'
import { useOnline } from '../../lib/use-online'
import { Banner } from '../banner'
import { Button, type ButtonProps } from '../button'

/** A form's main button, with any error that belongs to no field. Offline, it says why it is off. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  disabled,
  ...button
}: ButtonProps & { control: Control<Values, unknown, Output> }): ReactNode {
  const { errors, isSubmitting } = useFormState({ control })
  const isOnline = useOnline()
  return (
    <View className="gap-2">
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message={t('common.needsConnection')} />
      )}
      {isOnline && errors.root?.message ? (
        <Banner tone="danger" message={errors.root.message} />
      ) : null}
      <Button loading={isSubmitting} disabled={disabled || !isOnline} {...button} />
    </View>
  )
}
