import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useRef, type PropsWithChildren, type ReactNode } from 'react'
import { Platform, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { InputContext } from '../input'
import { Backdrop } from './backdrop'
import { SheetInput } from './sheet-input'

const SLIDE = { duration: 180 }
const MAX_WIDTH = 576

// A browser scrolls a clipping container to reveal a control that is focused during the slide, which
// displaces the sheet. A detached sheet's container does not clip.
const PLATFORM_PROPS = Platform.select({ web: { detached: true, enableOverDrag: false } })

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="rounded-t-4xl bg-card" style={style} />
}

export function SheetPanel({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  const marginHorizontal = Math.max((useWindowDimensions().width - MAX_WIDTH) / 2, 0)
  const sheet = useRef<BottomSheet>(null)

  function handleSwipedAway(): void {
    onClose()
    // If the owner keeps the sheet, to ask about unsaved input, it must come back into view.
    sheet.current?.expand()
  }

  return (
    <GestureHandlerRootView>
      <Backdrop onPress={onClose} />
      <BottomSheet
        // As one accessible element, the sheet would hide its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        containerStyle={{ marginHorizontal }}
        topInset={top + 12}
        animationConfigs={SLIDE}
        handleComponent={Handle}
        backgroundComponent={Background}
        {...PLATFORM_PROPS}
        ref={sheet}
        onClose={handleSwipedAway}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-5 pt-1" style={{ paddingBottom: bottom + 20 }}>
            <InputContext value={SheetInput}>{children}</InputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  )
}
