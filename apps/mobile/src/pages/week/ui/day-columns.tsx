import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

/** Aligns the header with each row. The minimum width keeps each of the seven columns at 44 px. */
export function DayColumns({ children }: PropsWithChildren): ReactNode {
  return <View className="w-[95%] min-w-77 flex-row self-center">{children}</View>
}
