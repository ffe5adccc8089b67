import { useState, type PropsWithChildren, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { DevTools } from './dev-tools'
import { useDevState } from './use-dev-server'

const SIDE_BY_SIDE_WIDTH = 1100

function DevPanel({ isBeside }: { isBeside: boolean }): ReactNode {
  const state = useDevState()
  const [isOpen, setIsOpen] = useState(false)
  const newestMail = state?.mail.at(-1)
  const headline =
    newestMail && (/^.*\b\d{6}\b.*$/m.exec(newestMail.text)?.[0] ?? newestMail.subject)
  return (
    <View
      role="complementary"
      className={isBeside ? 'w-80 bg-muted' : 'max-h-1/2 bg-muted'}
      style={{ paddingTop: initialWindowMetrics?.insets.top }}
    >
      <Pressable
        aria-label="Dev panel"
        aria-expanded={isOpen || isBeside}
        disabled={isBeside}
        className="h-8 flex-row items-center gap-2 px-3 opacity-100"
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text variant="label" tone="primary">
          Dev
        </Text>
        <Text testID="dev-headline" variant="caption" numberOfLines={1} className="flex-1">
          {state
            ? (headline ?? 'Demo sign-ins, clock and mail')
            : 'The dev server is not answering'}
        </Text>
        {!isBeside && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="soft" size={16} />}
      </Pressable>
      {state && (isOpen || isBeside) && (
        <DevTools state={state} onSignIn={() => setIsOpen(false)} />
      )}
    </View>
  )
}

/** The panel takes space above or beside the app, so it never covers a control. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
  const isBeside = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH
  return (
    <View className={isBeside ? 'flex-1 flex-row' : 'flex-1'}>
      <DevPanel isBeside={isBeside} />
      <View className="flex-1">{children}</View>
    </View>
  )
}
