import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '../model/use-children'
import { ChildPill } from './child-pill'

interface Props {
  options: Child[]
  value: string
  label: string
  onChange: (childId: string) => void
}

export function ChildPicker({ options, value, label, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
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
