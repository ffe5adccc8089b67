import type { JarsInput, JarTransferInput } from '@tidyjar/api/inputs/jars'
import { translator } from '@tidyjar/i18n'
import { amountText, splitTransfer } from '@tidyjar/money'
import { getJars } from '../domain/jars'
import { Refusal } from '../domain/refusal'
import { updateChild, type Child } from '../repository/children'
import type { LedgerEntry } from '../repository/ledger'
import type { ParentContext } from './access'
import { catchUpPayments } from './catch-up'
import { viewChild } from './children'
import { postEntry } from './ledger'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

export function setJars(context: ParentContext, childId: string, input: JarsInput): Promise<Child> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    await catchUpPayments(change)
    await updateChild(change, childId, { ...input, jarsEnabled: true })
    await recordActivity(change, { kind: 'jarsChanged', childId, detail: input })
    return viewChild(change, childId)
  })
}

function postTransfer(
  change: Change,
  childId: string,
  { from, to, amountCents }: JarTransferInput,
): Promise<LedgerEntry> {
  const split = splitTransfer(from, to, amountCents)
  return postEntry(change, { type: 'transfer', childId, amountCents: 0, note: '' }, split)
}

/** Transfers Save and Give to Spend first, so that each jar remains the sum of its ledger parts. */
export function disableJars(context: ParentContext, childId: string): Promise<void> {
  return changeFamily(context, async (change) => {
    await catchUpPayments(change)
    const child = await touchChild(change, childId)
    if (!child.jarsEnabled) return
    for (const from of ['save', 'give'] as const) {
      const amountCents = child[`${from}Cents`]
      if (amountCents > 0) await postTransfer(change, childId, { from, to: 'spend', amountCents })
    }
    await updateChild(change, childId, { jarsEnabled: false, savePercent: 0, givePercent: 0 })
    await recordActivity(change, { kind: 'jarsDisabled', childId })
  })
}

export function transferBetweenJars(
  context: ParentContext,
  childId: string,
  input: JarTransferInput,
): Promise<LedgerEntry> {
  const { from, to, amountCents } = input
  return changeFamily(context, async (change) => {
    const jars = getJars(await touchChild(change, childId))
    if (!jars) throw new Refusal('conflict', 'jars.errors.JARS_DISABLED')
    if (from === to) throw new Refusal('invalid', 'jars.errors.SAME_JAR', { field: 'to' })

    const availableCents = jars[`${from}Cents`]
    if (amountCents > availableCents) {
      const amount = amountText(availableCents, change.family.currency, change.locale)
      const values = { jar: translator(change.language)(`jars.names.${from}`), amount }
      throw new Refusal('conflict', 'jars.errors.EXCEEDS_JAR', { field: 'amountCents', values })
    }
    await recordActivity(change, {
      kind: 'jarTransfer',
      childId,
      detail: { from, to },
      amountCents,
    })
    return postTransfer(change, childId, input)
  })
}
