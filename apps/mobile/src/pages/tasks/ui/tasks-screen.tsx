import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Screen } from '@/shared/ui/screen'
import { Segmented } from '@/shared/ui/segmented'
import { ChildFilter } from './child-filter'
import { TaskList } from './task-list'

const LISTS = ['current', 'past'] as const

export function TasksScreen(): ReactNode {
  const { children } = useFamily()
  const [which, setWhich] = useState<(typeof LISTS)[number]>('current')
  const [chosenId, setChosenId] = useState<string>()
  const hasFilter = which === 'current' && children.length > 1
  const childId = hasFilter ? children.find(({ id }) => id === chosenId)?.id : undefined
  const handleAdd = (): void => router.push({ pathname: '/tasks/new', params: { childId } })
  return (
    <Screen
      wide
      scroll={false}
      title={t('common.tabs.tasks')}
      action={<Button variant="plain" icon="add" label={t('tasks.add')} onPress={handleAdd} />}
    >
      <View className="gap-3 px-5 py-2">
        <Segmented
          label={t('tasks.show')}
          options={LISTS.map((value) => ({ value, label: t(`tasks.lists.${value}.name`) }))}
          value={which}
          onChange={setWhich}
        />
        {hasFilter && <ChildFilter childId={childId} onChange={setChosenId} />}
      </View>
      <TaskList key={which} which={which} childId={childId} onAdd={handleAdd} />
    </Screen>
  )
}
