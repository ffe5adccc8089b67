import type { ReactNode } from 'react'
import { useEditChild, type Child } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { confirm } from '@/shared/ui/dialog'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Spinner } from '@/shared/ui/spinner'
import { showError, showToast } from '@/shared/ui/toast'

export function CollectingRow({ child }: { child: Child }): ReactNode {
  const isOnline = useOnline()
  const edit = useEditChild(child.id)
  const action = child.active ? 'stop' : 'resume'
  const name = child.displayName

  async function stop(): Promise<void> {
    const isSure = await confirm({
      title: t('children.collecting.confirmTitle', { name }),
      message: t('children.collecting.confirm', { name }),
      label: t('children.collecting.stop'),
      variant: 'danger',
    })
    if (isSure) await edit.mutateAsync({ active: false })
  }

  async function resume(): Promise<void> {
    await edit.mutateAsync({ active: true })
    showToast({ message: t('children.collecting.resumed') })
  }

  const handlePress = (): void => void (child.active ? stop() : resume()).catch(showError)
  return (
    <Row
      leading={
        <IconTile
          name={child.active ? 'hand-left' : 'play'}
          tone={child.active ? 'warning' : 'success'}
        />
      }
      title={t(`children.collecting.${action}`)}
      caption={t(`children.collecting.${action}Hint`)}
      trailing={edit.isPending ? <Spinner /> : undefined}
      disabled={!isOnline || edit.isPending}
      onPress={handlePress}
    />
  )
}
