import { BASIS_POINTS_PER_PERCENT } from '@tidyjar/money'
import { LOCALE } from '@/shared/i18n'

/** The rate as a percentage without its sign: 150 becomes `1.5`. */
export function formatRate(rateBasisPoints: number): string {
  return (rateBasisPoints / BASIS_POINTS_PER_PERCENT).toLocaleString(LOCALE)
}
