import { usePathname } from 'expo-router'
import { useEffect } from 'react'
import { queryClient } from '@/shared/api/query-client'

/** Tabs and the screens lower in a stack stay mounted, so going back to one would fetch nothing. */
export function useRefetchOnNavigation(): void {
  const pathname = usePathname()
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
  }, [pathname])
}
