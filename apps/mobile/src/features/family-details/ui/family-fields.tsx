import type { FamilyInput } from '@tidyjar/api/inputs/family'
import { useState, type ReactNode } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { SelectField, TextField } from '@/shared/ui/form'
import { currencyOptions } from '../model/currency-options'
import { useZoneOptions } from '../model/zone-options'

interface Props {
  control: Control<FamilyInput, unknown, FamilyInput>
  autoFocus?: boolean
  isCurrencyFixed?: boolean
}

export function FamilyFields({ control, autoFocus, isCurrencyFixed }: Props): ReactNode {
  const [currencies] = useState(currencyOptions)
  const zones = useZoneOptions(useWatch({ control, name: 'timeZone' }))
  return (
    <>
      <TextField
        autoFocus={autoFocus}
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
        hint={t(isCurrencyFixed ? 'family.errors.CURRENCY_FIXED' : 'family.currencyHint')}
        disabled={isCurrencyFixed}
        options={currencies}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('family.timeZone')}
        hint={t('family.timeZoneHint')}
        options={zones}
      />
    </>
  )
}
