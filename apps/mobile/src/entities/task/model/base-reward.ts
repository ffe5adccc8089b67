import { limitCentsOf } from '@tidyjar/money'

const REWARDS_PER_LIMIT = 500

/** 1.00 in US dollars, and a round amount of pocket money in any other currency. */
export function getBaseRewardCents(currency: string): number {
  return limitCentsOf(currency) / REWARDS_PER_LIMIT
}
