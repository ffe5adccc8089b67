import { useState, type ReactNode } from 'react'
import { t } from '@/shared/i18n'
import type { Child } from '../model/use-children'
import { ChildPicker } from './child-picker'

/** `picker` is null if `fixedId` is given or `options` has one child. */
export function useChildPicker(
  options: Child[],
  fixedId: string | undefined,
): { child: Child | undefined; picker: ReactNode } {
  const [pickedId, setPickedId] = useState(fixedId ?? options[0]?.id ?? null)
  const hasChoice = !fixedId && options.length > 1
  return {
    child: options.find(({ id }) => id === pickedId),
    picker: hasChoice ? (
      <ChildPicker
        label={t('ledger.child')}
        options={options}
        value={pickedId}
        onChange={setPickedId}
      />
    ) : null,
  }
}
