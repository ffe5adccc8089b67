import type { InfiniteData } from '@tanstack/react-query'
import type { Schemas } from '@tidyjar/api'
import { queryClient } from '@/shared/api/query-client'
import { t } from '@/shared/i18n'
import { getDeviceId } from '@/shared/lib/device-id'
import type { Notifier } from '@/shared/lib/notifier'

function reviewCount(): number | undefined {
  return queryClient.getQueryData<InfiniteData<Schemas['ReviewQueue']>>(['reviews'])?.pages[0]
    ?.total
}

/** Stands in for a push service: it raises a notice whenever the app's review count goes up. */
export const localNotifier: Notifier = {
  register: async () => `local:${await getDeviceId()}`,
  onReceive(handler): () => void {
    let count = reviewCount()
    return queryClient.getQueryCache().subscribe(() => {
      const before = count ?? Infinity
      count = reviewCount()
      if (count && count > before)
        handler({ title: t('common.appName'), body: t('notifications.waiting', { count }) })
    })
  },
}
