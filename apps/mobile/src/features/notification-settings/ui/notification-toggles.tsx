import { use, type ReactNode } from 'react'
import {
  useIsPushDenied,
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '@/entities/notification'
import { t } from '@/shared/i18n'
import { NotifierContext } from '@/shared/lib/notifier'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Card } from '@/shared/ui/card'
import { QueryState } from '@/shared/ui/query-state'
import { showError } from '@/shared/ui/toast'
import { Toggle } from '@/shared/ui/toggle'

function SettingToggle({
  name,
  saved,
}: {
  name: 'emailEnabled' | 'pushEnabled'
  saved: boolean
}): ReactNode {
  const update = useUpdateNotificationSettings()
  const isOnline = useOnline()
  return (
    <Toggle
      label={t(`notifications.${name}.label`)}
      caption={t(isOnline ? `notifications.${name}.caption` : 'common.needsConnection')}
      value={update.isPending ? Boolean(update.variables[name]) : saved}
      disabled={!isOnline}
      onChange={(value) => update.mutate({ [name]: value }, { onError: showError })}
    />
  )
}

/** The signed-in parent's own choices. */
export function NotificationToggles(): ReactNode {
  const settings = useNotificationSettings()
  const canPush = use(NotifierContext) !== undefined
  const isPushDenied = useIsPushDenied()
  return (
    <Card>
      <QueryState compact query={settings}>
        {({ emailEnabled, pushEnabled }) => (
          <>
            <SettingToggle name="emailEnabled" saved={emailEnabled} />
            {canPush && <SettingToggle name="pushEnabled" saved={pushEnabled} />}
            {pushEnabled && isPushDenied && (
              <Banner tone="warning" message={t('notifications.denied')} />
            )}
          </>
        )}
      </QueryState>
    </Card>
  )
}
