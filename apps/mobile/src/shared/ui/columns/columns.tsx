import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'

/** One column of cards on a phone, two on a wider screen. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) => child && <View className="w-full p-1.5 md:w-1/2">{child}</View>,
      )}
    </View>
  )
}
