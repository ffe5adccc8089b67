import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'
import { useProfilePolling } from '@/entities/session'
import type { SignIn } from '@/shared/api/session'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Banner } from '@/shared/ui/banner'
import { EmptyState } from '@/shared/ui/empty-state'
import { Spinner } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import { usePinEntry } from '../model/use-pin-entry'
import { PinDots } from './pin-dots'
import { PinPad } from './pin-pad'

/** Short, because the child may be waiting for a parent to set a new PIN. */
const POLL_INTERVAL_MS = 5000

interface Props {
  signIn: SignIn
  child: ComponentProps<typeof Avatar>['person'] & { hasPin: boolean }
  prompt: string
  onVerified: () => Promise<void>
}

/** Asks for a child's PIN, or explains how to get one. */
export function PinEntry({ signIn, child, prompt, onVerified }: Props): ReactNode {
  const { status, digitCount, errorMessage, pressKey } = usePinEntry(signIn, onVerified)
  useProfilePolling([signIn.memberId], POLL_INTERVAL_MS)

  if (!child.hasPin) {
    const name = child.displayName
    return (
      <EmptyState
        icon="keypad"
        title={t('sharedDevice.noPin.title', { name })}
        message={t('sharedDevice.noPin.message', { name })}
      />
    )
  }
  return (
    <View className="w-full max-w-sm grow justify-center gap-3 self-center">
      <View className="items-center gap-4">
        <Avatar person={child} size={88} />
        <PinDots count={digitCount} status={status} />
      </View>
      <View className="min-h-16 justify-center">
        {status === 'typing' && (
          <Text tone="soft" className="text-center text-lg">
            {prompt}
          </Text>
        )}
        {status === 'verifying' && <Spinner />}
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      </View>
      <PinPad disabled={status === 'locked' || status === 'verifying'} onKey={pressKey} />
      <Text variant="caption" className="pt-1 text-center">
        {t('sharedDevice.pin.forgot')}
      </Text>
    </View>
  )
}
