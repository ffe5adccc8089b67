import { useEffect, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { twMerge } from 'tailwind-merge'
import { useBottomSpace } from './bottom-space'
import { hasScreenMounted } from './has-screen-mounted'
import { TitleBar, type HeaderProps } from './title-bar'

interface Props extends Partial<HeaderProps> {
  children: ReactNode
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode
  /** Leaves room for two columns of cards on a wide screen. */
  wide?: boolean
  /** False for content that scrolls by itself. It then sets its own `px-5` and `useBottomSpace`. */
  scroll?: boolean
}

export function Screen({
  title,
  children,
  footer,
  wide,
  scroll = true,
  ...header
}: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets()
  // The keyboard's position is relative to the window, and the keyboard covers the bottom inset.
  const keyboardOffset = useSafeAreaFrame().y - bottom
  const paddingBottom = useBottomSpace()
  useEffect(() => hasScreenMounted.set(true), [])
  const column = twMerge('w-full self-center px-5', wide ? 'max-w-4xl' : 'max-w-xl')
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {title !== undefined && (
        <View className={twMerge(column, 'pt-5 pb-1')}>
          <TitleBar title={title} {...header} />
        </View>
      )}
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View
            className={twMerge(column, 'grow gap-4 pt-2')}
            style={{ paddingBottom: footer ? 12 : paddingBottom }}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className={twMerge(column, 'flex-1 px-0')}>{children}</View>
      )}
      {footer && (
        <View className={twMerge(column, 'gap-2 pt-2')} style={{ paddingBottom }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  )
}
