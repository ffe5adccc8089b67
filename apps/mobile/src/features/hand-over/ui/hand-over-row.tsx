import type { ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { useHandOver } from '@/entities/session'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { confirm } from '@/shared/ui/dialog'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Spinner } from '@/shared/ui/spinner'
import { showError } from '@/shared/ui/toast'

export function HandOverRow({ child }: { child: Child }): ReactNode {
  const handOver = useHandOver()
  const isOnline = useOnline()
  const name = child.displayName

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('handOver.confirm.title', { name }),
      message: t('handOver.confirm.message', { name }),
      label: t('handOver.confirm.action'),
    })
    if (isConfirmed) handOver.mutate(child.id, { onError: showError })
  }

  return (
    <Row
      leading={<IconTile name="swap-horizontal" />}
      title={t('handOver.action', { name })}
      caption={isOnline ? t('handOver.hint', { name }) : t('common.needsConnection')}
      trailing={handOver.isPending ? <Spinner /> : undefined}
      disabled={!isOnline || handOver.isPending}
      onPress={handlePress}
    />
  )
}
