import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { announceMessage } from '../../lib/announce'
import { Text } from './text'

interface Props extends ComponentProps<typeof Text> {
  children: string
  /** Defaults to true for the role `alert`. */
  announceOnMount?: boolean
}

/** Text whose changes a screen reader announces. */
export function LiveText({ announceOnMount, ...props }: Props): ReactNode {
  const message = props.children
  const lastMessage = useRef((announceOnMount ?? props.role === 'alert') ? '' : message)
  useEffect(() => {
    // The native `Text` ignores `aria-live`.
    if (Platform.OS !== 'web' && message !== lastMessage.current) announceMessage(message)
    lastMessage.current = message
  }, [message])
  return <Text aria-live="polite" {...props} />
}
