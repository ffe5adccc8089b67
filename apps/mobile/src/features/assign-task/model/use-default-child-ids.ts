import { useLocalSearchParams } from 'expo-router'
import { useFamily } from '@/entities/family'

/** An only child, or else the one that the route's `childId` parameter names. */
export function useDefaultChildIds(): string[] {
  const { childId } = useLocalSearchParams<{ childId?: string }>()
  const ids = useFamily().children.map(({ id }) => id)
  return ids.length === 1 ? ids : ids.filter((id) => id === childId)
}
