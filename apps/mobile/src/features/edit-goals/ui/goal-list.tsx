import { useState, type ReactNode } from 'react'
import { isGoalReached, type Goal } from '@/entities/savings'
import { GoalCard } from './goal-card'
import { GoalSheet } from './goal-sheet'

interface Props {
  goals: Goal[]
  /** Renders the next step on the card of a reached goal. */
  renderReachedAction: (goal: Goal) => ReactNode
}

/** A card for each goal, which opens its editor. */
export function GoalList({ goals, renderReachedAction }: Props): ReactNode {
  const [editedGoal, setEditedGoal] = useState<Goal | null>(null)
  return (
    <>
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} onPress={() => setEditedGoal(goal)}>
          {isGoalReached(goal) && renderReachedAction(goal)}
        </GoalCard>
      ))}
      {editedGoal && (
        <GoalSheet
          childId={editedGoal.childId}
          goal={editedGoal}
          canPrioritize={editedGoal.id !== goals[0]?.id}
          onClose={() => setEditedGoal(null)}
        />
      )}
    </>
  )
}
