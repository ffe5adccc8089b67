import { useState, type ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { GoalSheet } from './goal-sheet'

export function AddGoalButton({ childId }: { childId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        small
        variant="secondary"
        icon="flag"
        label={t('goals.add')}
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GoalSheet childId={childId} onClose={() => setIsOpen(false)} />}
    </>
  )
}
