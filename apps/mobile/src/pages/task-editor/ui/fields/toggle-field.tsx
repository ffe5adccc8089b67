import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { Toggle } from '@/shared/ui/toggle'
import type { FieldProps } from '../../model/schema'

export function ToggleField({
  control,
  name,
}: FieldProps & { name: 'allowEarly' | 'autoApprove' }): ReactNode {
  const { value, onChange } = useController({ control, name }).field
  return (
    <Toggle
      label={t(`tasks.${name}`)}
      caption={t(`tasks.${name}Hint`)}
      value={value}
      onChange={onChange}
    />
  )
}
