import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useTasks } from '@/entities/task'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { useBottomSpace } from '@/shared/ui/screen'
import { VirtualList } from '@/shared/ui/virtual-list'
import { TaskCard } from './task-card'

const TWO_COLUMNS_FROM = 768

interface Props {
  which: 'current' | 'past'
  childId?: string
  onAdd: () => void
}

export function TaskList({ which, childId, onAdd }: Props): ReactNode {
  const query = useTasks(which)
  const paddingBottom = useBottomSpace()
  const { width } = useWindowDimensions()
  return (
    <QueryState query={query}>
      {(tasks) => (
        <VirtualList
          data={childId ? tasks.filter((task) => task.childIds.includes(childId)) : tasks}
          keyExtractor={(task) => task.id}
          numColumns={width >= TWO_COLUMNS_FROM ? 2 : 1}
          contentContainerStyle={{ paddingHorizontal: 14, paddingBottom }}
          renderItem={({ item }) => (
            <View className="grow p-1.5">
              <TaskCard task={item} />
            </View>
          )}
          ListEmptyComponent={
            <>
              <EmptyState
                icon={which === 'past' ? 'archive' : 'list'}
                title={t(`tasks.lists.${which}.emptyTitle`)}
                message={t(`tasks.lists.${which}.emptyMessage`)}
                action={
                  which === 'past'
                    ? undefined
                    : { label: t('tasks.create'), icon: 'add', onPress: onAdd }
                }
              />
              {which === 'current' && (
                <Button
                  variant="plain"
                  icon="bulb"
                  label={t('ideas.browse')}
                  className="-mt-6 self-center"
                  onPress={() => router.push({ pathname: '/ideas', params: { childId } })}
                />
              )}
            </>
          }
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </QueryState>
  )
}
