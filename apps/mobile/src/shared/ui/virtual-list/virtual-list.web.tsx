import type { ReactNode } from 'react'
import { FlatList, View } from 'react-native'
import type { VirtualListProps } from './types'

/**
 * Not `FlashList`: its recycled cells keep their position in the DOM, so Tab and screen readers
 * would visit them in another order than the screen shows.
 */
export function VirtualList<Item>({
  numColumns = 1,
  renderItem,
  masonry: _masonry,
  getItemType: _getItemType,
  ...props
}: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      key={numColumns}
      numColumns={numColumns}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      renderItem={(cell) => (
        <View style={{ width: `${100 / numColumns}%` }}>{renderItem(cell)}</View>
      )}
      {...props}
    />
  )
}
