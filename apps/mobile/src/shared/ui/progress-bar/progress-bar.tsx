import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'

interface Props {
  /** From 0 to 1. */
  share: number
  label: string
  fillClassName?: string
  /** For a color that is data, such as a child's. */
  color?: string
}

export function ProgressBar({ share, label, fillClassName, color }: Props): ReactNode {
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <View
        className={twMerge('h-full rounded-full bg-primary', fillClassName)}
        style={[{ width: `${percent}%` }, color ? { backgroundColor: color } : null]}
      />
    </View>
  )
}
