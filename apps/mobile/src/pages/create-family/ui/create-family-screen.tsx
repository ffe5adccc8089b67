import { DEFAULT_CURRENCY, familyFields } from '@tidyjar/api/inputs/family'
import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useCreateFamily, useFamilyQuery } from '@/entities/family'
import { useSignOut } from '@/entities/session'
import { deviceZone, FamilyFields } from '@/features/family-details'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button } from '@/shared/ui/button'
import { SubmitButton } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'

export function CreateFamilyScreen(): ReactNode {
  const family = useFamilyQuery()
  const signOut = useSignOut()
  const { form, submit } = useZodForm({
    schema: familyFields,
    defaultValues: { name: '', currency: DEFAULT_CURRENCY, timeZone: deviceZone() },
    onSubmit: useCreateFamily().mutateAsync,
  })
  if (family.data) return <Redirect href="/home" />

  const footer = (
    <>
      <SubmitButton control={form.control} label={t('family.create.submit')} onPress={submit} />
      <Button variant="plain" label={t('auth.signOut.action')} onPress={() => signOut.mutate()} />
    </>
  )
  return (
    <Screen title={t('family.create.title')} footer={footer}>
      <FamilyFields control={form.control} />
    </Screen>
  )
}
