import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { errorText } from '../../lib/error-text'
import { createStore, useStore } from '../../lib/store'
import { Icon, type IconName } from '../icon'
import { Pressable } from '../pressable'
import { Text } from '../text'

const SHOWN_MS = 4000
const SHOWN_WITH_ACTION_MS = 8000
const ABOVE_TAB_BAR = 104

interface Toast {
  message: string
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

const shown = createStore<Toast | null>(null)

export function showToast(toast: Toast): void {
  shown.set(toast)
  AccessibilityInfo.announceForAccessibility(toast.message)
}

export function hideToast(): void {
  shown.set(null)
}

/** For a failed action that has no form to show its error in. */
export function showError(error: unknown): void {
  showToast({ message: errorText(error), icon: 'alert-circle' })
}

export function ToastHost(): ReactNode {
  const toast = useStore(shown)
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR
  useEffect(() => {
    if (!toast) return undefined
    const timer = setTimeout(() => shown.set(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS)
    return () => clearTimeout(timer)
  }, [toast])

  function handleAction(): void {
    shown.set(null)
    toast?.action?.onPress()
  }

  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-5 items-center"
      style={{ bottom, pointerEvents: 'box-none' }}
    >
      {toast && (
        <View
          className="min-h-12 w-full max-w-md flex-row items-center gap-2.5 rounded-2xl bg-ink px-4 shadow-float"
          style={{ pointerEvents: toast.action ? 'auto' : 'none' }}
        >
          <Icon name={toast.icon ?? 'checkmark-circle'} tone="inverse" size={20} />
          <Text tone="inverse" className="flex-1 py-3">
            {toast.message}
          </Text>
          {toast.action && (
            <Pressable className="min-h-11 min-w-11 justify-center" onPress={handleAction}>
              <Text variant="strong" tone="inverse">
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  )
}
