export const BASIS_POINTS_PER_PERCENT = 100

export interface InterestTerms {
  rateBasisPoints: number
  capCents: number
}

/** One month's interest: rounded down, at most `capCents`, and 0 for a negative `savingsCents`. */
export function calculateInterest(savingsCents: number, terms: InterestTerms): number {
  const uncappedCents =
    (Math.max(savingsCents, 0) * terms.rateBasisPoints) / (100 * BASIS_POINTS_PER_PERCENT)
  return Math.min(Math.floor(uncappedCents), terms.capCents)
}

/** The compound interest of `monthCount` payments, with no other deposit or withdrawal. */
export function projectInterest(
  savingsCents: number,
  terms: InterestTerms,
  monthCount: number,
): number {
  let interestCents = 0
  for (let month = 0; month < monthCount; month++) {
    interestCents += calculateInterest(savingsCents + interestCents, terms)
  }
  return interestCents
}

/** Parses a percentage such as `5`, `1,5` or `0.25 %`. Returns null for any other `text`. */
export function parseBasisPoints(text: string): number | null {
  const match = /^(?=[.,]?\d)(\d{0,6})(?:[.,](\d{0,2}))?\s*%?$/.exec(text.normalize('NFKC').trim())
  if (!match) return null
  const [, whole, fraction = ''] = match
  return Number(whole) * BASIS_POINTS_PER_PERCENT + Number(fraction.padEnd(2, '0'))
}
