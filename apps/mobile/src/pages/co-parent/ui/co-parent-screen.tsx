import { useState, type ReactNode } from 'react'
import { useInvites, useParents } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { InviteCard } from './invite-card'
import { InviteSheet } from './invite-sheet'
import { ParentCard } from './parent-card'

export function CoParentScreen(): ReactNode {
  const parentsQuery = useParents()
  const invitesQuery = useInvites()
  const isOnline = useOnline()
  const [draft, setDraft] = useState<{ email: string }>()

  const inviteButton = (
    <Button
      icon="mail"
      label={t(invitesQuery.data?.length ? 'coParent.invite.another' : 'coParent.invite.title')}
      disabled={!isOnline}
      onPress={() => setDraft({ email: '' })}
    />
  )
  const invitations = (
    <QueryState query={invitesQuery}>
      {(invites) =>
        invites.length === 0 ? (
          <EmptyState
            icon="people"
            title={t('coParent.empty.title')}
            message={t('coParent.empty.message')}
          />
        ) : (
          invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} onSendAgain={() => setDraft(invite)} />
          ))
        )
      }
    </QueryState>
  )
  return (
    <Screen
      exit="back"
      title={t('coParent.title')}
      footer={parentsQuery.data?.length === 1 && inviteButton}
    >
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message={t('common.needsConnection')} />
      )}
      <QueryState query={parentsQuery}>
        {(parents) =>
          parents.length === 1 ? (
            invitations
          ) : (
            <>
              <Text tone="soft">{t('coParent.sameRights')}</Text>
              {parents.map((parent) => (
                <ParentCard key={parent.id} parent={parent} />
              ))}
            </>
          )
        }
      </QueryState>
      {draft && <InviteSheet email={draft.email} onClose={() => setDraft(undefined)} />}
    </Screen>
  )
}
