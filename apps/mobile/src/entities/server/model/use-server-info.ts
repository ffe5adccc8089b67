import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export function useServerInfo(): UseQueryResult<Schemas['ServerInfo']> {
  return useQuery({ queryKey: ['server'], queryFn: () => dataOf(api.GET('/server')) })
}
