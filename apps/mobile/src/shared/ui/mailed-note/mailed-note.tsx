import { useTransition, type ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '../../i18n'
import { useOnline } from '../../lib/use-online'
import { Banner } from '../banner'
import { Button } from '../button'
import { showError, showToast } from '../toast'

interface Props {
  message: string
  onResend: () => Promise<unknown>
  onEdit: () => void
}

/** Says where a code went, with the two ways on if it doesn't arrive. */
export function MailedNote({ message, onResend, onEdit }: Props): ReactNode {
  const [isSending, startSending] = useTransition()
  const isOnline = useOnline()

  function handleResend(): void {
    startSending(() =>
      onResend().then(() => showToast({ message: t('account.code.resent') }), showError),
    )
  }

  return (
    <View>
      <Banner icon="mail" message={message} />
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="plain"
          label={t('account.code.resend')}
          loading={isSending}
          disabled={!isOnline}
          onPress={handleResend}
        />
        <Button variant="plain" label={t('account.code.edit')} onPress={onEdit} />
      </View>
    </View>
  )
}
