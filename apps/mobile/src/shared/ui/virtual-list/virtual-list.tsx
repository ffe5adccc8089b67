import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import type { VirtualListProps } from './types'

// Anchoring the first item would scroll a growing header, or an inserted item, out of view.
const NO_SCROLL_ANCHOR = { disabled: true }

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...props}
    />
  )
}
