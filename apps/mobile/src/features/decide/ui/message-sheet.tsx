import type { ReactNode } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import { useZodForm } from '@/shared/lib/form'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { Pressable } from '@/shared/ui/pressable'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'

interface Props {
  title: string
  caption: string
  label: string
  hint: string
  submitLabel: string
  quickPicks: string[]
  messageSchema: z.ZodString
  onSubmit: (message: string) => Promise<unknown>
  onClose: () => void
}

/** The message to the child that goes with a decision, typed or picked. */
export function MessageSheet({
  title,
  caption,
  label,
  hint,
  submitLabel,
  quickPicks,
  messageSchema,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { form, submit } = useZodForm({
    schema: z.object({ message: messageSchema }),
    defaultValues: { message: '' },
    onSubmit: ({ message }) => onSubmit(message),
  })
  const handleClose = useCloseGuard(form.control, onClose)
  return (
    <Sheet title={title} caption={caption} onClose={handleClose}>
      <View className="flex-row flex-wrap gap-2">
        {quickPicks.map((message) => (
          <Pressable
            key={message}
            className="min-h-11 max-w-full justify-center rounded-full bg-muted px-4"
            onPress={() => form.setValue('message', message, { shouldValidate: true })}
          >
            <Text variant="label">{message}</Text>
          </Pressable>
        ))}
      </View>
      <TextField multiline control={form.control} name="message" label={label} hint={hint} />
      <SubmitButton control={form.control} label={submitLabel} onPress={submit} />
    </Sheet>
  )
}
