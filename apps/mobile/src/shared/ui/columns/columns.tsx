import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'

/** One column of cards on a phone, two on a wider screen. A single card takes the full width. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  const cellClassName = twMerge('w-full p-1.5', Children.count(children) > 1 && 'md:w-1/2')
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => child && <View className={cellClassName}>{child}</View>)}
    </View>
  )
}
