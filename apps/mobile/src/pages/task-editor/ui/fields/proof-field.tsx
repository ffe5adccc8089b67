import { PROOF_TYPES } from '@tidyjar/api/inputs/task'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { Field } from '@/shared/ui/form'
import { Segmented } from '@/shared/ui/segmented'
import type { FieldProps } from '../../model/schema'
import { ToggleField } from './toggle-field'

export function ProofField({ control }: FieldProps): ReactNode {
  const { field } = useController({ control, name: 'proofType' })
  return (
    <>
      <Field label={t('tasks.proof')}>
        <Segmented
          label={t('tasks.proof')}
          options={PROOF_TYPES.map((value) => ({ value, label: t(`tasks.proofs.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value === 'none' && <ToggleField control={control} name="autoApprove" />}
    </>
  )
}
