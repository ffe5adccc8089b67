export function sumRewardCents(occurrences: { rewardCents: number }[]): number {
  return occurrences.reduce((total, { rewardCents }) => total + rewardCents, 0)
}
