import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'
import { advanceClock, signInAs, type DevState } from './use-dev-server'

const STEPS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
}
const MAILS_SHOWN = 10

export function DevTools({
  state,
  onSignIn,
}: {
  state: DevState
  onSignIn: () => void
}): ReactNode {
  return (
    <ScrollView contentContainerClassName="gap-2 px-3 pb-3">
      {state.members.length > 0 && <Text variant="label">Sign in as</Text>}
      <View className="flex-row flex-wrap gap-2">
        {state.members.map(({ id, name, role }) => (
          <Button
            key={id}
            small
            icon={role === 'parent' ? 'person' : 'happy'}
            label={name}
            aria-label={`Sign in as ${name}`}
            onPress={() => signInAs(id).then(onSignIn, showError)}
          />
        ))}
      </View>
      <Text variant="label">
        Clock:{' '}
        {new Date(state.now).toLocaleString(undefined, { dateStyle: 'full', timeStyle: 'short' })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(STEPS).map(([label, ms]) => (
          <Button
            key={label}
            variant="plain"
            label={label}
            className="bg-card"
            onPress={() => advanceClock(ms).catch(showError)}
          />
        ))}
      </View>
      <Text variant="label">Outbox ({state.mail.length})</Text>
      {state.mail
        .map((mail, index) => (
          <Card key={index} className="gap-1 rounded-2xl p-3">
            <Text variant="label">{mail.subject}</Text>
            <Text variant="tiny" tone="soft">
              To {mail.to}
            </Text>
            <Text selectable variant="caption" tone="ink" numberOfLines={10}>
              {mail.text}
            </Text>
          </Card>
        ))
        .slice(-MAILS_SHOWN)
        .reverse()}
    </ScrollView>
  )
}
