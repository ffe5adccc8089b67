import type { ReactNode } from 'react'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { Text } from '@/shared/ui/text'

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  /** Rendered while no field has an error. */
  fallback?: ReactNode
}

/** For a form's footer, since the invalid field may be scrolled out of view. */
export function FieldErrorNotice<Values extends FieldValues, Output>({
  control,
  fallback,
}: Props<Values, Output>): ReactNode {
  const { errors } = useFormState({ control })
  if (Object.keys(errors).every((name) => name === 'root')) return fallback
  return (
    <Text variant="caption" tone="danger" className="text-center">
      {t('tasks.checkFields')}
    </Text>
  )
}
