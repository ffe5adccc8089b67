import type { ReactNode } from 'react'
import { useFamilyQuery, useParents } from '@/entities/family'
import {
  Consequences,
  DeletionSheet,
  familyLosses,
  PasswordConfirmation,
  type Consequence,
} from '@/entities/family-data'
import { t } from '@/shared/i18n'
import { QueryState } from '@/shared/ui/query-state'

function accountLoss(): Consequence {
  return { icon: 'person', text: t('deletion.account.profile') }
}

function familyOutcome(parentCount: number): Consequence[] {
  return parentCount > 1
    ? [{ icon: 'people', text: t('deletion.account.familyStays') }]
    : [{ icon: 'home', text: t('deletion.account.lastParent') }, ...familyLosses()]
}

/** There is nothing to confirm until it is known whether the family goes too. */
function FamilyMemberForm(): ReactNode {
  return (
    <QueryState query={useParents()}>
      {(parents) => (
        <>
          <Consequences items={[accountLoss(), ...familyOutcome(parents.length)]} />
          <PasswordConfirmation deletes="account" />
        </>
      )}
    </QueryState>
  )
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const family = useFamilyQuery().data
  return (
    <DeletionSheet title={t('deletion.account.title')} onClose={onClose}>
      {family === null ? (
        <>
          <Consequences items={[accountLoss()]} offersExport={false} />
          <PasswordConfirmation deletes="account" />
        </>
      ) : (
        <FamilyMemberForm />
      )}
    </DeletionSheet>
  )
}
