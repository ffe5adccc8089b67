export const JARS = ['spend', 'save', 'give'] as const

export type Jar = (typeof JARS)[number]
export type JarBalances = Record<`${Jar}Cents`, number>

/** The signed parts of an amount that belong to Save and Give. The remainder belongs to Spend. */
export type JarSplit = Omit<JarBalances, 'spendCents'>

export interface JarPercentages {
  savePercent: number
  givePercent: number
}

export function getJarBalances(totalCents: number, split: JarSplit): JarBalances {
  const { saveCents, giveCents } = split
  return { spendCents: totalCents - saveCents - giveCents, saveCents, giveCents }
}

/** Save and Give are rounded down, so Spend receives the rounding remainder. */
export function splitEarning(amountCents: number, percentages: JarPercentages): JarSplit {
  return {
    saveCents: Math.floor((amountCents * percentages.savePercent) / 100),
    giveCents: Math.floor((amountCents * percentages.givePercent) / 100),
  }
}

export function assignToJar(jar: Jar, amountCents: number): JarSplit {
  return {
    saveCents: jar === 'save' ? amountCents : 0,
    giveCents: jar === 'give' ? amountCents : 0,
  }
}

export function negateSplit({ saveCents, giveCents }: JarSplit): JarSplit {
  // Subtraction, because unary minus would produce -0.
  return { saveCents: 0 - saveCents, giveCents: 0 - giveCents }
}

export function splitTransfer(from: Jar, to: Jar, amountCents: number): JarSplit {
  const debit = assignToJar(from, amountCents)
  const credit = assignToJar(to, amountCents)
  return {
    saveCents: credit.saveCents - debit.saveCents,
    giveCents: credit.giveCents - debit.giveCents,
  }
}

/** Limits the debits in `split` to `available`, which leaves any shortfall to Spend. */
export function clampSplit(split: JarSplit, available: JarSplit): JarSplit {
  const minimum = negateSplit(available)
  return {
    saveCents: Math.max(split.saveCents, minimum.saveCents),
    giveCents: Math.max(split.giveCents, minimum.giveCents),
  }
}

/** `amountCents` is positive. A payout of the whole balance empties every jar, whatever `jar` is. */
export function splitPayout(amountCents: number, jar: Jar, balances: JarBalances): JarSplit {
  const totalCents = balances.spendCents + balances.saveCents + balances.giveCents
  if (amountCents === totalCents) return negateSplit(balances)
  return clampSplit(assignToJar(jar, -amountCents), balances)
}
