import {
  refuseUnless,
  type Child,
  type Family,
  type Jar,
  type LedgerEntry,
  type Split,
} from './state'

export const MIN_BALANCE_CENTS = -50_000

export function sumEntries(entries: LedgerEntry[]) {
  const sumField = (field: 'amountCents' | keyof Split) =>
    entries.reduce((sum, entry) => sum + entry[field], 0)
  const balanceCents = sumField('amountCents')
  const saveCents = sumField('saveCents')
  const giveCents = sumField('giveCents')
  return { balanceCents, spendCents: balanceCents - saveCents - giveCents, saveCents, giveCents }
}

export function splitEarning(child: Child, amountCents: number): Split {
  const { savePercent = 0, givePercent = 0 } = child.percentages ?? {}
  return {
    saveCents: Math.floor((amountCents * savePercent) / 100),
    giveCents: Math.floor((amountCents * givePercent) / 100),
  }
}

export function assignToJar(child: Child, jar: Jar, amountCents: number): Split {
  return {
    saveCents: child.percentages && jar === 'save' ? amountCents : 0,
    giveCents: child.percentages && jar === 'give' ? amountCents : 0,
  }
}

export function negateSplit({ saveCents, giveCents }: Split): Split {
  return { saveCents: -saveCents, giveCents: -giveCents }
}

/** Save and Give stop at zero, so Spend covers any shortfall. */
export function postEntry(
  child: Child,
  type: LedgerEntry['type'],
  amountCents: number,
  split: Split,
  createdAt: number,
): LedgerEntry {
  const totals = sumEntries(child.ledger)
  child.ledger.push({
    type,
    amountCents,
    saveCents: Math.max(split.saveCents, -totals.saveCents),
    giveCents: Math.max(split.giveCents, -totals.giveCents),
    createdAt,
    ...(!child.percentages && { saveCents: 0, giveCents: 0 }),
  })
  return child.ledger.at(-1)!
}

export function checkMinimumBalance(child: Child, changeCents: number): void {
  const { balanceCents } = sumEntries(child.ledger)
  refuseUnless(balanceCents + changeCents >= MIN_BALANCE_CENTS, 'below the minimum balance')
}

export function recordPayout(
  family: Family,
  child: Child,
  { amountCents, jar, advance }: { amountCents: number; jar?: Jar; advance: boolean },
): void {
  const totals = sumEntries(child.ledger)
  refuseUnless(advance || amountCents <= totals.balanceCents, 'unconfirmed advance')
  checkMinimumBalance(child, -amountCents)
  const isWholeBalance = amountCents === totals.balanceCents
  const split = isWholeBalance ? totals : assignToJar(child, jar ?? 'spend', amountCents)
  postEntry(child, 'payout', -amountCents, negateSplit(split), family.now)
}

export function adjustBalance(
  family: Family,
  child: Child,
  { amountCents, jar }: { amountCents: number; jar?: Jar },
): void {
  checkMinimumBalance(child, amountCents)
  const split = assignToJar(child, jar ?? 'spend', amountCents)
  postEntry(child, 'adjustment', amountCents, split, family.now)
}

export function transferMoney(
  family: Family,
  child: Child,
  { from, to, amountCents }: { from: Jar; to: Jar; amountCents: number },
): void {
  refuseUnless(child.percentages, 'jars are disabled')
  refuseUnless(amountCents <= sumEntries(child.ledger)[`${from}Cents`], 'exceeds the jar')
  const debit = assignToJar(child, from, amountCents)
  const credit = assignToJar(child, to, amountCents)
  const split = {
    saveCents: credit.saveCents - debit.saveCents,
    giveCents: credit.giveCents - debit.giveCents,
  }
  postEntry(child, 'transfer', 0, split, family.now)
}

export function disableJars(family: Family, child: Child): void {
  const totals = sumEntries(child.ledger)
  for (const from of ['save', 'give'] as const) {
    const amountCents = totals[`${from}Cents`]
    if (amountCents > 0) transferMoney(family, child, { from, to: 'spend', amountCents })
  }
  child.percentages = undefined
}
