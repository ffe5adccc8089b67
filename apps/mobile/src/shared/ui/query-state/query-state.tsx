import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { queryClient } from '../../api/query-client'
import { t } from '../../i18n'
import { errorText, hasCode } from '../../lib/error-text'
import { Button } from '../button'
import { EmptyState } from '../empty-state'
import { IconTile } from '../icon-tile'
import { Row } from '../row'
import { Spinner } from '../spinner'
import { Text } from '../text'

const SLOW_MS = 5000

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'>
  /** For one section of a screen: a failure then takes a row, not the whole screen. */
  compact?: boolean
  children: (data: Data) => ReactNode
}

function Waiting({ onRetry }: { onRetry: () => void }): ReactNode {
  const [isSlow, setIsSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <View className="grow items-center justify-center gap-4 py-8">
      <Spinner large />
      {isSlow && <Text tone="soft">{t('common.slow')}</Text>}
      {isSlow && <Button small variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </View>
  )
}

/** Shows a query's data, even when it is old, and otherwise its loading, offline or error state. */
export function QueryState<Data>({ query, compact, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data)

  // A first fetch that hangs is not restarted by `refetch` alone.
  const handleRetry = (): void =>
    void queryClient.cancelQueries().then(() => queryClient.refetchQueries({ type: 'active' }))
  const isOffline = query.isPaused || hasCode(query.error, 'UNREACHABLE')
  if (query.isFetching || !(isOffline || query.error)) return <Waiting onRetry={handleRetry} />

  const icon = isOffline ? 'cloud-offline' : 'alert-circle'
  const title = t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')
  const action = { label: t('common.retry'), onPress: handleRetry }
  if (compact) {
    return (
      <Row
        leading={<IconTile name={icon} tone="warning" />}
        title={title}
        trailing={<Button small variant="secondary" {...action} />}
      />
    )
  }
  const message = isOffline ? t('common.errors.UNREACHABLE') : errorText(query.error)
  return <EmptyState icon={icon} tone="warning" title={title} message={message} action={action} />
}
