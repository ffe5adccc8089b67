import type { Language } from '@tidyjar/i18n'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useActiveSignIn, useJoinedChildren } from '@/entities/session'
import { useRefetchOnNavigation } from '@/widgets/connection'
import { useBackgroundSync } from '../model/use-background-sync'

/** A route that is closed to the present role leads to `index`, which picks the right start. */
export function GuardedRoutes({ language }: { language: Language }): ReactNode {
  const { role, handOver } = useActiveSignIn() ?? {}
  const hasProfiles = useJoinedChildren().length > 0
  useBackgroundSync()
  useRefetchOnNavigation()
  return (
    // `t` is not reactive, so a change of `language` remounts the screens.
    <Stack key={language} screenOptions={{ headerShown: false }}>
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
