export { AddGoalButton } from './ui/add-goal-button'
export { GoalList } from './ui/goal-list'
