import * as Clipboard from 'expo-clipboard'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { IconButton } from '@/shared/ui/icon-button'
import { typedAmount } from '@/shared/ui/keypad'
import { Text } from '@/shared/ui/text'
import type { PayoutQuestion } from '../model/payout-question'

/** The amount and the recipient, to copy into a bank's app. */
export function PaymentDetails({ question }: { question: PayoutQuestion }): ReactNode {
  const { amountCents, handle } = question
  const { currency, amount } = useFormat()
  const [copied, setCopied] = useState<string>()
  const lines = [
    {
      label: 'copyAmount',
      variant: 'title',
      shown: amount(amountCents),
      text: typedAmount(amountCents, currency),
    },
    { label: 'copyRecipient', variant: 'strong', shown: handle, text: handle },
  ] as const

  async function handleCopy(text: string): Promise<void> {
    if (await Clipboard.setStringAsync(text)) setCopied(text)
  }

  return (
    <View className="rounded-2xl bg-muted py-1.5 pr-1.5 pl-4">
      {lines
        .filter(({ text }) => text)
        .map(({ label, variant, shown, text }) => (
          <View key={label} className="flex-row items-center">
            <Text selectable variant={variant} className="flex-1">
              {shown}
            </Text>
            <IconButton
              icon={copied === text ? 'checkmark' : 'copy-outline'}
              tone="primary"
              label={t(`payout.question.${copied === text ? 'copied' : label}`)}
              onPress={() => handleCopy(text)}
            />
          </View>
        ))}
    </View>
  )
}
