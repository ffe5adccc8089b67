import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { CheckboxRow } from '@/shared/ui/checkbox'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import { getRewardCents, getTitle } from '../model/build-task'
import type { Idea } from '../model/ideas'

interface Props {
  idea: Idea
  checked: boolean
  isAdded: boolean
  onToggle: () => void
}

export function IdeaRow({ idea, checked, isAdded, onToggle }: Props): ReactNode {
  const format = useFormat()
  const title = getTitle(idea)
  if (isAdded) {
    const leading = <IconTile name={idea.icon} tone="soft" />
    return <Row title={title} tone="soft" caption={t('ideas.alreadyAdded')} leading={leading} />
  }
  return (
    <CheckboxRow checked={checked} onPress={onToggle}>
      <Row
        title={title}
        caption={t(`ideas.caption.${idea.proof}`, {
          schedule: t(`ideas.schedules.${idea.schedule}`),
        })}
        leading={<IconTile name={idea.icon} />}
        trailing={
          <Text variant="strong">{format.amount(getRewardCents(idea, format.currency))}</Text>
        }
      />
    </CheckboxRow>
  )
}
