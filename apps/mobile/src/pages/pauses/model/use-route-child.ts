import { useLocalSearchParams } from 'expo-router'
import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'

/** The child that the route's `childId` parameter names, if the family has that child. */
export function useRouteChild(): Child | undefined {
  const { childId } = useLocalSearchParams<{ childId?: string }>()
  return useFamily().children.find(({ id }) => id === childId)
}
