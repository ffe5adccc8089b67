import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { DayList } from '@/shared/ui/day-list'
import { EmptyState } from '@/shared/ui/empty-state'
import { useLedger } from '../model/use-ledger'
import { EntryRow } from './entry-row'

/** Scrolls by itself, so it belongs in a `Screen` with `scroll={false}`. */
export function LedgerList({ childId, header }: { childId: string; header: ReactNode }): ReactNode {
  return (
    <DayList
      query={useLedger(childId)}
      header={header}
      empty={
        <EmptyState
          icon="wallet"
          title={t('ledger.empty.title')}
          message={t('ledger.empty.message')}
        />
      }
      moreLabel={t('ledger.loadOlder')}
      renderItem={(entry) => <EntryRow entry={entry} />}
    />
  )
}
