import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useMember } from '@/entities/session'
import { useRefetchOnNavigation } from '@/widgets/connection'

/** A route that is closed to the present role leads to `index`, which picks the right start. */
export function GuardedRoutes(): ReactNode {
  const role = useMember()?.role
  useRefetchOnNavigation()
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!role}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'parent'}>
        <Stack.Screen name="(parent)" />
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'child'}>
        <Stack.Screen name="(child)" />
      </Stack.Protected>
    </Stack>
  )
}
