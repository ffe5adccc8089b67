import { familyFields, type FamilyInput } from '@tidyjar/api/inputs/family'
import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useFamily, useIsCurrencyFixed, useUpdateFamily } from '@/entities/family'
import { FamilyFields } from '@/features/family-details'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { goBack } from '@/shared/lib/go-back'
import { Banner } from '@/shared/ui/banner'
import { SubmitButton, useDiscardGuard } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { showToast } from '@/shared/ui/toast'

export function FamilySettingsScreen(): ReactNode {
  const { name, currency, timeZone } = useFamily()
  const [opened] = useState({ name, currency, timeZone })
  const isCurrencyFixed = useIsCurrencyFixed().data
  const update = useUpdateFamily()
  const { form, submit } = useZodForm({
    schema: familyFields,
    defaultValues: opened,
    async onSubmit(values) {
      // Only what was edited is sent, so as not to undo what the other parent changed meanwhile.
      const edits = Object.entries(values).filter(
        ([field, value]) => value !== opened[field as keyof FamilyInput],
      )
      if (edits.length > 0) await update.mutateAsync(Object.fromEntries(edits))
      showToast({ message: t('family.edit.saved') })
      goBack()
    },
  })
  const { control } = form
  const pickedCurrency = useWatch({ control, name: 'currency' })
  useDiscardGuard(control)
  return (
    <Screen
      exit="back"
      title={t('settings.family')}
      footer={<SubmitButton control={control} label={t('common.save')} onPress={submit} />}
    >
      <FamilyFields control={control} isCurrencyFixed={isCurrencyFixed} />
      {pickedCurrency !== opened.currency && (
        <Banner
          tone="warning"
          message={t('family.edit.notConverted', { currency: pickedCurrency })}
        />
      )}
    </Screen>
  )
}
