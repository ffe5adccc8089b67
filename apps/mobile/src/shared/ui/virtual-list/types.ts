import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'

export interface VirtualListProps<Item> {
  data: Item[]
  numColumns?: number
  /** Packs cells of different heights. A browser keeps them in rows. */
  masonry?: boolean
  contentContainerStyle: ViewStyle
  ListHeaderComponent?: ReactElement | null
  ListEmptyComponent?: ReactElement | null
  ListFooterComponent?: ReactElement | null
  keyExtractor: (item: Item) => string
  /** Cells are recycled only within one type. */
  getItemType?: (item: Item) => string
  renderItem: (cell: { item: Item }) => ReactElement
  onEndReached: () => void
}
