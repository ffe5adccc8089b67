import { getJarBalances, JARS } from '@tidyjar/money'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { useFormat, type Format } from '@/shared/lib/format'
import type { IconName } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import type { Tone } from '@/shared/ui/tone'
import type { LedgerEntry } from '../model/use-ledger'

const KINDS = {
  task: { icon: 'checkmark-circle', tone: 'success' },
  allowance: { icon: 'calendar', tone: 'primary' },
  interest: { icon: 'trending-up', tone: 'success' },
  transfer: { icon: 'swap-horizontal', tone: 'primary' },
  bonus: { icon: 'flame', tone: 'warning' },
  bonusTakenBack: { icon: 'flame-outline', tone: 'soft' },
  undone: { icon: 'arrow-undo', tone: 'soft' },
  approvedAgain: { icon: 'checkmark-circle', tone: 'success' },
  decisionChanged: { icon: 'swap-horizontal', tone: 'soft' },
  added: { icon: 'add-circle', tone: 'success' },
  taken: { icon: 'remove-circle', tone: 'soft' },
  cash: { icon: 'cash', tone: 'soft' },
  venmo: { icon: 'logo-venmo', tone: 'soft' },
  zelle: { icon: 'business', tone: 'soft' },
  googlepay: { icon: 'logo-google', tone: 'soft' },
} satisfies Record<string, { icon: IconName; tone: Tone }>

function kindOf({ type, amountCents, refId, method }: LedgerEntry): keyof typeof KINDS {
  if (type === 'payout') return method ?? 'cash'
  if (type === 'bonus' && amountCents < 0) return 'bonusTakenBack'
  if (type !== 'adjustment') return type
  if (!refId) return amountCents > 0 ? 'added' : 'taken'
  // A task without a reward leaves no sign to tell an undo from an approval.
  if (amountCents === 0) return 'decisionChanged'
  return amountCents > 0 ? 'approvedAgain' : 'undone'
}

/** The change to each jar. Spend holds the remainder, so only a transfer lists it. */
function describeSplit(entry: LedgerEntry, format: Format): string[] {
  const changes = getJarBalances(entry.amountCents, entry)
  return JARS.filter((jar) => jar !== 'spend' || entry.type === 'transfer')
    .filter((jar) => changes[`${jar}Cents`] !== 0)
    .map((jar) =>
      t('jars.option', {
        jar: t(`jars.names.${jar}`),
        amount: format.change(changes[`${jar}Cents`]),
      }),
    )
}

export function EntryRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const format = useFormat()
  const kind = kindOf(entry)
  const kindLabel = t(`ledger.kinds.${kind}`)
  const details = [...(entry.note ? [kindLabel] : []), ...describeSplit(entry, format)]
  return (
    <View accessible testID="ledger-entry" className="px-5 py-1.5">
      <Row
        leading={<IconTile name={entry.icon ?? KINDS[kind].icon} tone={KINDS[kind].tone} />}
        title={entry.note || kindLabel}
        caption={details.join(' · ')}
        trailing={
          entry.type !== 'transfer' && (
            <Text variant="strong" tone={entry.amountCents > 0 ? 'success' : 'ink'}>
              {format.change(entry.amountCents)}
            </Text>
          )
        }
      />
    </View>
  )
}
