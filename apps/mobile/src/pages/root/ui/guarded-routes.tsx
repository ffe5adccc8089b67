import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useActiveSignIn, useJoinedChildren } from '@/entities/session'
import { useRefetchOnNavigation } from '@/widgets/connection'
import { useBackgroundSync } from '../model/use-background-sync'
import { useNavigatorKey } from '../model/use-navigator-key'

/** A route that is closed to the present role leads to `index`, which picks the right start. */
export function GuardedRoutes(): ReactNode {
  const { role, handOver } = useActiveSignIn() ?? {}
  const hasProfiles = useJoinedChildren().length > 0
  const navigatorKey = useNavigatorKey()
  useBackgroundSync()
  useRefetchOnNavigation()
  return (
    <Stack key={navigatorKey} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!role && !hasProfiles}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={!role && hasProfiles}>
        <Stack.Screen name="(shared)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'parent'}>
        <Stack.Screen name="(parent)" />
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'child'}>
        <Stack.Screen name="(child)" />
      </Stack.Protected>
      <Stack.Protected guard={handOver !== undefined}>
        <Stack.Screen name="(hand-over)" />
      </Stack.Protected>
    </Stack>
  )
}
