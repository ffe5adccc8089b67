import { getJarBalances, type JarBalances, type JarSplit } from '@tidyjar/money'

/** A child's money columns. While `jarsEnabled` is false, all jar amounts and percentages are 0. */
export interface Account extends JarSplit {
  balanceCents: number
  jarsEnabled: boolean
  savePercent: number
  givePercent: number
}

export function getJars(account: Account): JarBalances | null {
  return account.jarsEnabled ? getJarBalances(account.balanceCents, account) : null
}

/** The amount that fills goals and earns interest: the Save jar, or the balance without jars. */
export function getSavingsCents(account: Account): number {
  return account.jarsEnabled ? account.saveCents : Math.max(account.balanceCents, 0)
}
