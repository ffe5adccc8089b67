import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { useFamily } from '@/entities/family'
import type { Task } from '@/entities/task'
import { NextTurns } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { CARD } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import { formatSchedule } from '../model/format-schedule'

const AVATARS_SHOWN = 4

export function TaskCard({ task }: { task: Task }): ReactNode {
  const format = useFormat()
  const children = useFamily().children.filter(({ id }) => task.childIds.includes(id))
  const { archived, proofType, assignment } = task
  return (
    <Pressable
      className={twMerge(CARD, 'grow justify-between')}
      onPress={() => router.push(`/tasks/${task.id}`)}
    >
      <Row
        title={task.title}
        caption={formatSchedule(task, format)}
        leading={<IconTile name={task.icon} tone={archived ? 'soft' : 'primary'} />}
        trailing={<Text variant="section">{format.amount(task.rewardCents)}</Text>}
      />
      <View className="flex-row items-center gap-1">
        {children.slice(0, AVATARS_SHOWN).map((child) => (
          <Avatar key={child.id} person={child} size={24} />
        ))}
        <Text variant="caption" numberOfLines={1} className="mx-1 flex-1">
          {children.map((child) => child.displayName).join(', ') || t('tasks.nobody')}
        </Text>
        {archived && <Chip tone="soft" icon="archive" label={t('tasks.archived')} />}
        {!archived && proofType !== 'none' && (
          <Chip
            icon={proofType === 'photo' ? 'camera' : 'videocam'}
            label={t(`tasks.proofs.${proofType}`)}
          />
        )}
        {!archived && task.autoApprove && (
          <Chip icon="flash" tone="success" label={t('tasks.autoApproveChip')} />
        )}
      </View>
      {assignment !== 'each' && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Chip
            tone="soft"
            icon={assignment === 'rotate' ? 'sync' : 'hand-left'}
            label={t(`tasks.assignments.${assignment}`)}
          />
          {assignment === 'rotate' && <NextTurns rotation={task} />}
        </View>
      )}
    </Pressable>
  )
}
