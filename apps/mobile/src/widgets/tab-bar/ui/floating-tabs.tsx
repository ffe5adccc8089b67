import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FloatingBarContext } from '@/shared/ui/screen'
import { QuickActions, type QuickAction } from './quick-actions'
import { TabItem, type Tab } from './tab-item'

const BAR_SPACE = 88
// Without a bounded height, a list in a tab would render every row.
const FILL = { flex: 1, flexShrink: 1, minHeight: 0 }

export function FloatingTabs({
  tabs,
  actions,
}: {
  tabs: Tab[]
  actions?: QuickAction[]
}): ReactNode {
  const bottom = Math.max(useSafeAreaInsets().bottom, 14)
  return (
    <Tabs style={FILL} options={{ backBehavior: 'history' }}>
      <FloatingBarContext value={BAR_SPACE}>
        <TabSlot style={FILL} />
      </FloatingBarContext>
      <View className="absolute w-full max-w-lg self-center px-[14px]" style={{ bottom }}>
        <View
          role="tablist"
          className="flex-row rounded-full border border-card bg-card p-[5px] shadow-float dark:border-line"
        >
          {tabs.map((tab, index) => (
            <Fragment key={tab.name}>
              {actions && index === tabs.length / 2 && <View className="w-[60px]" />}
              <TabItem {...tab} />
            </Fragment>
          ))}
        </View>
      </View>
      {actions && <QuickActions actions={actions} bottom={bottom + 22} />}
      <TabList style={{ display: 'none' }}>
        {tabs.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
    </Tabs>
  )
}
