import { router } from 'expo-router'
import { act, renderRouter, screen } from 'expo-router/testing-library'
import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui'
import { Text } from 'react-native'
import { setLanguagePreference, t } from '@/shared/i18n'
import { ScreenStack } from '@/shared/ui/screen-stack'
import { GuardedRoutes } from './guarded-routes'

jest.mock('@/entities/session', () => ({
  useActiveSignIn: () => ({ role: 'parent' }),
  useJoinedChildren: () => [],
}))
jest.mock('@/widgets/connection', () => ({ useRefetchOnNavigation: jest.fn() }))
jest.mock('../model/use-background-sync', () => ({ useBackgroundSync: jest.fn() }))

function TestTabs() {
  return (
    <Tabs>
      <TabSlot />
      <TabList>
        <TabTrigger name="home" href="/home" />
        <TabTrigger name="settings" href="/settings" />
      </TabList>
    </Tabs>
  )
}

test('a change of language translates the open screen and keeps its route', async () => {
  const app = renderRouter({
    _layout: GuardedRoutes,
    index: () => null,
    '(account)/_layout': ScreenStack,
    '(account)/account': () => null,
    '(parent)/_layout': ScreenStack,
    '(parent)/(tabs)/_layout': TestTabs,
    '(parent)/(tabs)/home': () => null,
    '(parent)/(tabs)/settings': () => <Text>{t('common.tabs.settings')}</Text>,
  })
  act(() => router.replace('/settings'))

  await act(() => setLanguagePreference('es'))

  expect(screen.getByText('Ajustes')).toBeOnTheScreen()
  expect(app.getPathname()).toBe('/settings')
})
