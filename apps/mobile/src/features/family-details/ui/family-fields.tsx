import type { FamilyInput } from '@tidyjar/api/inputs/family'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { SelectField, TextField } from '@/shared/ui/form'
import { CURRENCY_OPTIONS, zoneOptions } from '../model/options'

export function FamilyFields({
  control,
}: {
  control: Control<FamilyInput, unknown, FamilyInput>
}): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('family.name')}
        placeholder={t('family.namePlaceholder')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="currency"
        label={t('family.currency')}
        options={CURRENCY_OPTIONS}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('family.timeZone')}
        hint={t('family.create.intro')}
        options={zoneOptions()}
      />
    </>
  )
}
