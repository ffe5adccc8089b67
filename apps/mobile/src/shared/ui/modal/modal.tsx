import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react'
import { Keyboard, Modal as NativeModal, Platform, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { useFocusRestore } from './use-focus-restore'

type Props = PropsWithChildren<{ label: string; onClose: () => void }>

let openModalCount = 0

/** Whether another modal was open when this one was first rendered. */
function useIsStacked(): boolean {
  const [isStacked] = useState(() => openModalCount > 0)
  useLayoutEffect(() => {
    openModalCount += 1
    return () => {
      openModalCount -= 1
    }
  }, [])
  return isStacked
}

/** Traps the focus and restores it. Escape, Android's Back and VoiceOver's scrub call `onClose`. */
export function Modal({ label, onClose, children }: Props): ReactNode {
  const isStacked = useIsStacked()
  useFocusRestore()
  useLayoutEffect(() => {
    // The keyboard of an input below would cover this modal.
    if (Platform.OS !== 'web') Keyboard.dismiss()
  }, [])
  const content = (
    <View collapsable={false} className="flex-1" onAccessibilityEscape={onClose}>
      {children}
    </View>
  )
  // On iOS a native modal is a view controller. A sibling of one never appears, and unmounting two
  // nested ones together leaves the outer one on screen, empty and blocking every touch.
  // The first modal stays native, because an overlay would hide the system's share sheet.
  if (Platform.OS === 'ios' && isStacked) {
    return (
      <FullWindowOverlay>
        {/* Like a native modal, it keeps touches from bubbling to its React ancestors. */}
        <View className="flex-1" onStartShouldSetResponder={() => true}>
          {content}
        </View>
      </FullWindowOverlay>
    )
  }
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </NativeModal>
  )
}
