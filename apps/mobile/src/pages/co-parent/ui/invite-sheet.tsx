import { inviteInput } from '@tidyjar/api/inputs/family'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useInviteParent, type SentInvite } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button } from '@/shared/ui/button'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'

function Receipt({ invite, onClose }: { invite: SentInvite; onClose: () => void }): ReactNode {
  return (
    <>
      <Text tone="soft">{t('coParent.invite.sentTo', { email: invite.email })}</Text>
      <View className="items-center rounded-2xl bg-primary-tint py-4">
        <Text selectable variant="title" tone="primary" className="tracking-widest">
          {invite.code}
        </Text>
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  )
}

export function InviteSheet({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const invite = useInviteParent()
  const { form, submit } = useZodForm({
    schema: inviteInput,
    defaultValues: { email },
    onSubmit: invite.mutateAsync,
  })
  return (
    <Sheet
      title={t(invite.data ? 'coParent.invite.sent' : 'coParent.invite.title')}
      onClose={onClose}
    >
      {invite.data ? (
        <Receipt invite={invite.data} onClose={onClose} />
      ) : (
        <>
          <TextField
            control={form.control}
            name="email"
            label={t('coParent.invite.email')}
            hint={t('coParent.invite.hint')}
            {...KEYBOARDS.email}
            autoComplete="off"
            onSubmitEditing={submit}
          />
          <SubmitButton
            control={form.control}
            label={t('coParent.invite.submit')}
            onPress={submit}
          />
        </>
      )}
    </Sheet>
  )
}
