import { getJarBalances, splitPayout, type Jar } from '@tidyjar/money'
import type { Child } from '@/entities/child'
import { t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'
import type { Tone } from '@/shared/ui/tone'

/** The caption under the amount: the effect of paying `amountCents` from `jar`. */
export function describePayout(
  { balanceCents, jars }: Child,
  amountCents: number,
  jar: Jar,
  format: Format,
): { caption: string; captionTone: Tone } {
  const remainingCents = balanceCents - amountCents
  const amount = format.amount(remainingCents)
  if (amountCents > 0 && remainingCents < 0) {
    return { caption: t('payout.over', { amount }), captionTone: 'warning' }
  }
  if (jars && amountCents > 0) {
    if (remainingCents === 0) return { caption: t('jars.emptied'), captionTone: 'soft' }
    const change = getJarBalances(-amountCents, splitPayout(amountCents, jar, jars))
    const spendCents = jars.spendCents + change.spendCents
    if (change.spendCents < 0 && (jar !== 'spend' || spendCents < 0)) {
      const values = { jar: t(`jars.names.${jar}`), amount: format.amount(spendCents) }
      return { caption: t('jars.shortfall', values), captionTone: 'warning' }
    }
  }
  return { caption: t('payout.left', { amount }), captionTone: 'soft' }
}
