import { useState } from 'react'

export interface Checklist {
  items: { label: string; isChecked: boolean; toggle: () => void }[]
  uncheckedCount: number
}

/** A check is stored with its label, so it doesn't carry over when a parent edits that item. */
export function useChecklist(labels: string[]): Checklist {
  const [checkedLabels, setCheckedLabels] = useState<Record<number, string | undefined>>({})
  const items = labels.map((label, index) => {
    const isChecked = checkedLabels[index] === label
    const toggle = (): void =>
      setCheckedLabels((previous) => ({ ...previous, [index]: isChecked ? undefined : label }))
    return { label, isChecked, toggle }
  })
  return { items, uncheckedCount: items.filter(({ isChecked }) => !isChecked).length }
}
