import type { ReactNode } from 'react'
import { useRemoveParent, type Parent } from '@/entities/family'
import { useMember } from '@/entities/session'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { confirm } from '@/shared/ui/dialog'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { showError, showToast } from '@/shared/ui/toast'

export function ParentCard({ parent }: { parent: Parent }): ReactNode {
  const remove = useRemoveParent()
  const isOnline = useOnline()
  const isSelf = useMember()?.memberId === parent.id
  const step = isSelf ? 'leave' : 'remove'
  const values = { name: parent.displayName }

  async function handleRemove(): Promise<void> {
    const isSure = await confirm({
      title: t(`coParent.${step}.title`, values),
      message: t(`coParent.${step}.message`),
      label: t(`coParent.${step}.confirm`),
      variant: 'danger',
    })
    if (!isSure) return
    await remove.mutateAsync(parent.id)
    showToast({ message: t(`coParent.${step}.done`, values) })
  }

  return (
    <Card>
      <Row
        title={isSelf ? t('coParent.you', values) : parent.displayName}
        caption={parent.email}
        leading={<IconTile name="person" />}
        trailing={parent.role === 'owner' && <Chip label={t('coParent.owner')} />}
      />
      <Button
        small
        variant="danger"
        label={t(`coParent.${step}.action`, values)}
        loading={remove.isPending}
        disabled={!isOnline}
        onPress={() => handleRemove().catch(showError)}
      />
    </Card>
  )
}
