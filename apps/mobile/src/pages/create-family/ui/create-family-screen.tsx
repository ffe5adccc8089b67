import { DEFAULT_CURRENCY, familyFields } from '@tidyjar/api/inputs/family'
import { Redirect } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { AccountCard } from '@/entities/account'
import { useCreateFamily, useFamilyQuery } from '@/entities/family'
import { deviceZone, FamilyFields } from '@/features/family-details'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button } from '@/shared/ui/button'
import { SubmitButton } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { AcceptInviteSheet } from './accept-invite-sheet'

export function CreateFamilyScreen(): ReactNode {
  const family = useFamilyQuery()
  const [hasInvite, setHasInvite] = useState(false)
  const { form, submit } = useZodForm({
    schema: familyFields,
    defaultValues: { name: '', currency: DEFAULT_CURRENCY, timeZone: deviceZone() },
    onSubmit: useCreateFamily().mutateAsync,
  })
  if (family.data) return <Redirect href="/home" />

  const footer = (
    <>
      <SubmitButton control={form.control} label={t('family.create.submit')} onPress={submit} />
      <Button
        variant="plain"
        label={t('coParent.accept.action')}
        onPress={() => setHasInvite(true)}
      />
    </>
  )
  return (
    <Screen title={t('family.create.title')} footer={footer}>
      <FamilyFields autoFocus control={form.control} />
      <AccountCard />
      {hasInvite && <AcceptInviteSheet onClose={() => setHasInvite(false)} />}
    </Screen>
  )
}
