import { getNextPauseRange } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import { useRemovePause, type Pause } from '@/entities/pause'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Avatar } from '@/shared/ui/avatar'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { confirm } from '@/shared/ui/dialog'
import { IconButton } from '@/shared/ui/icon-button'
import { IconTile } from '@/shared/ui/icon-tile'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'
import { formatRange, formatRepeat } from '../model/pause-text'

export function PauseCard({ pause }: { pause: Pause }): ReactNode {
  const format = useFormat()
  const isOnline = useOnline()
  const removal = useRemovePause()
  const child = useFamily().children.find(({ id }) => id === pause.childId)
  const name = child?.displayName ?? t('pauses.wholeFamily')
  const nextRange = getNextPauseRange(pause, format.today)
  const isActive = nextRange !== undefined && nextRange.from <= format.today
  const range = formatRange(nextRange ?? pause, format)
  const repeat = formatRepeat(pause, format)

  async function handleRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pauses.removal.title'),
      message: t('pauses.removal.message'),
      label: t('pauses.removal.confirm'),
      variant: 'danger',
    })
    if (isConfirmed) await removal.mutateAsync(pause.id).catch(showError)
  }

  return (
    <Card className="flex-row items-center">
      {child ? <Avatar person={child} /> : <IconTile name="people" />}
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text>{range}</Text>
        {repeat !== null && <Text variant="caption">{repeat}</Text>}
        {(isActive || pause.pausesAllowance) && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {isActive && <Chip icon="pause-circle" label={t('pauses.activeToday')} />}
            {pause.pausesAllowance && <Chip tone="warning" label={t('pauses.noAllowance')} />}
          </View>
        )}
      </View>
      {nextRange && (
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('pauses.removal.action', { name, range })}
          className="-mx-2"
          disabled={!isOnline || removal.isPending}
          onPress={handleRemove}
        />
      )}
    </Card>
  )
}
