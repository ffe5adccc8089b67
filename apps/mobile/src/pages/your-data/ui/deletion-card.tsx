import { useState, type ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'
import {
  Consequences,
  DeletionSheet,
  familyLosses,
  PasswordConfirmation,
} from '@/entities/family-data'
import { DeleteAccountSheet } from '@/features/delete-account'
import { DeleteChildSheet } from '@/features/delete-child'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'

export function DeletionCard(): ReactNode {
  const { children } = useFamily()
  const [chosen, setChosen] = useState<Child | 'family' | 'account'>()
  const handleClose = (): void => setChosen(undefined)
  return (
    <Card>
      {children.map((child) => (
        <Row
          key={child.id}
          leading={<Avatar person={child} size={44} />}
          title={t('deletion.child.action', { name: child.displayName })}
          onPress={() => setChosen(child)}
        />
      ))}
      {(['family', 'account'] as const).map((what) => (
        <Row
          key={what}
          tone="danger"
          leading={<IconTile name={what === 'family' ? 'home' : 'person'} tone="danger" />}
          title={t(`deletion.${what}.action`)}
          caption={t(`deletion.${what}.hint`)}
          onPress={() => setChosen(what)}
        />
      ))}
      {typeof chosen === 'object' && <DeleteChildSheet child={chosen} onClose={handleClose} />}
      {chosen === 'family' && (
        <DeletionSheet title={t('deletion.family.title')} onClose={handleClose}>
          <Consequences
            items={[...familyLosses(), { icon: 'people', text: t('deletion.family.accounts') }]}
          />
          <PasswordConfirmation deletes="family" />
        </DeletionSheet>
      )}
      {chosen === 'account' && <DeleteAccountSheet onClose={handleClose} />}
    </Card>
  )
}
