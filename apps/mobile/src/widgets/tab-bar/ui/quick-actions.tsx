import { useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Icon, type IconName } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import type { Tone } from '@/shared/ui/tone'
import { useDismissKey } from '../model/use-dismiss-key'

export interface QuickAction {
  label: string
  icon: IconName
  tone: Tone
  onPress: () => void
}

/** The speed dial in the middle of the tab bar. */
export function QuickActions({
  actions,
  bottom,
}: {
  actions: QuickAction[]
  bottom: number
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const toggleButton = useRef<View>(null)

  function handleClose(): void {
    setIsOpen(false)
    // The actions unmount, so a sheet that one of them opens must restore the focus to this button.
    toggleButton.current?.focus()
  }
  useDismissKey(isOpen, handleClose)

  function handleChoice(action: QuickAction): void {
    handleClose()
    action.onPress()
  }

  return (
    <>
      {isOpen && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-scrim active:opacity-100"
          onPress={handleClose}
        />
      )}
      <Pressable
        ref={toggleButton}
        aria-label={t('common.tabs.actions')}
        aria-expanded={isOpen}
        className="absolute size-[56px] items-center justify-center self-center rounded-full bg-primary shadow-float"
        style={{ bottom }}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name={isOpen ? 'close' : 'add'} tone="onPrimary" size={30} />
      </Pressable>
      {isOpen && (
        <View className="absolute gap-2.5 self-center" style={{ bottom: bottom + 72 }}>
          {actions.map((action) => (
            <Pressable
              key={action.label}
              className="flex-row items-center gap-3 rounded-3xl border border-card bg-card p-2 pr-6 shadow-float dark:border-line"
              onPress={() => handleChoice(action)}
            >
              <IconTile name={action.icon} tone={action.tone} />
              <Text variant="strong" className="text-lg">
                {action.label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </>
  )
}
