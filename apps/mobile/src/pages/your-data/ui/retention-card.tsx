import { RETENTION_DAYS } from '@tidyjar/api/inputs/family'
import type { ReactNode } from 'react'
import { useFamily, useUpdateFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Card } from '@/shared/ui/card'
import { confirm } from '@/shared/ui/dialog'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Segmented } from '@/shared/ui/segmented'
import { showError } from '@/shared/ui/toast'

function confirmShorter(count: number): Promise<boolean> {
  return confirm({
    title: t('privacy.retention.shortenTitle', { count }),
    message: t('privacy.retention.shorten', { count }),
    label: t('privacy.retention.shortenConfirm', { count }),
    variant: 'danger',
  })
}

export function RetentionCard(): ReactNode {
  const saved = useFamily().mediaRetentionDays
  const isOnline = useOnline()
  const update = useUpdateFamily()
  const shown = update.isPending ? update.variables.mediaRetentionDays : saved

  async function handleChange(chosen: number): Promise<void> {
    if (chosen === saved || (chosen < saved && !(await confirmShorter(chosen)))) return
    const mediaRetentionDays = RETENTION_DAYS.find((days) => days === chosen)
    update.mutate({ mediaRetentionDays }, { onError: showError })
  }

  return (
    <Card>
      <Row
        leading={<IconTile name="hourglass" />}
        title={t('privacy.retention.label')}
        caption={t('privacy.retention.hint')}
      />
      <Segmented<number>
        label={t('privacy.retention.label')}
        options={RETENTION_DAYS.map((count) => ({
          value: count,
          label: t('privacy.retention.days', { count }),
        }))}
        value={shown ?? saved}
        disabled={!isOnline}
        onChange={handleChange}
      />
    </Card>
  )
}
