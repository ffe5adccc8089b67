import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '../model/use-children'
import { ChildPill } from './child-pill'

interface Props {
  options: Child[]
  value: string | null
  label: string
  /** A radio button shown before the children. */
  firstOption?: ReactNode
  onChange: (childId: string) => void
}

export function ChildPicker({ options, value, label, firstOption, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {firstOption}
      {options.map((child) => (
        <ChildPill
          key={child.id}
          child={child}
          role="radio"
          checked={child.id === value}
          onPress={() => onChange(child.id)}
        />
      ))}
    </View>
  )
}
