import type { Reward } from '@/entities/reward'
import type { Goal } from '@/entities/savings'
import { t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'
import type { IconName } from '@/shared/ui/icon'
import type { Tone } from '@/shared/ui/tone'

/** An empty `detail` or `amount` is not rendered. */
export interface CelebrationContent {
  icon: IconName
  tone: Tone
  title: string
  detail: string
  amount: string
}

export function describeRewards(rewards: Reward[], format: Format): CelebrationContent {
  // A bonus arrives together with an approval, and takes precedence.
  const bonuses = rewards.filter(({ type }) => type === 'bonus')
  const isBonus = bonuses.length > 0
  const shown = isBonus ? bonuses : rewards
  const totalCents = shown.reduce((sum, reward) => sum + reward.amountCents, 0)
  return {
    icon: isBonus ? 'flame' : 'checkmark-circle',
    tone: isBonus ? 'warning' : 'success',
    title: t(`streaks.celebration.${isBonus ? 'bonus' : 'approved'}`, { count: shown.length }),
    detail: (shown.length === 1 && shown[0]?.note) || '',
    amount: totalCents > 0 ? format.change(totalCents) : '',
  }
}

export function describeGoal(goal: Goal, format: Format): CelebrationContent {
  return {
    icon: goal.icon,
    tone: 'success',
    title: t('goals.celebration'),
    detail: goal.name,
    amount: format.amount(goal.priceCents),
  }
}
