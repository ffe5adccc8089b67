import { rejectionInput } from '@tidyjar/api/inputs/decision'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { Pressable } from '@/shared/ui/pressable'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { useDecide } from '../model/use-decide'

const COMMON_REASONS = ['unfinished', 'missedSpot', 'unclear', 'wrongTask'] as const

const schema = rejectionInput.pick({ reason: true })

interface Props {
  occurrence: Occurrence
  onClose: () => void
  onRejected?: () => void
}

export function RejectSheet({ occurrence, onClose, onRejected = onClose }: Props): ReactNode {
  const { decide } = useDecide()
  const { form, submit } = useZodForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => decide({ action: 'reject', occurrence, reason }).then(onRejected),
  })
  const handleClose = useCloseGuard(form.control, onClose)
  return (
    <Sheet title={t('review.rejection.title')} caption={occurrence.title} onClose={handleClose}>
      <View className="flex-row flex-wrap gap-2">
        {COMMON_REASONS.map((key) => t(`review.rejection.common.${key}`)).map((reason) => (
          <Pressable
            key={reason}
            className="min-h-11 max-w-full justify-center rounded-full bg-muted px-4"
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          >
            <Text variant="label">{reason}</Text>
          </Pressable>
        ))}
      </View>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('review.rejection.reason')}
        hint={t('review.rejection.hint')}
      />
      <SubmitButton control={form.control} label={t('review.rejection.submit')} onPress={submit} />
    </Sheet>
  )
}
