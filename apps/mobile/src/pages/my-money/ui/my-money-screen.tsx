import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { LedgerList } from '@/entities/ledger'
import { Screen } from '@/shared/ui/screen'
import { MoneyOverview } from './money-overview'

export function MyMoneyScreen(): ReactNode {
  // A child's family lists only that child.
  const [child] = useFamily().children
  return (
    <Screen scroll={false}>
      {child && <LedgerList childId={child.id} header={<MoneyOverview child={child} />} />}
    </Screen>
  )
}
