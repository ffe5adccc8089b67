import type { ReactNode } from 'react'
import { useDevices, useSignOutDevice, type Child, type Device } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { confirm } from '@/shared/ui/dialog'
import { IconTile } from '@/shared/ui/icon-tile'
import { QueryState } from '@/shared/ui/query-state'
import { Row } from '@/shared/ui/row'
import { showError, showToast } from '@/shared/ui/toast'

const ICONS = {
  iphone: 'phone-portrait',
  ipad: 'tablet-portrait',
  android: 'logo-android',
  browser: 'globe',
  other: 'phone-portrait',
} as const

function DeviceRow({ child, device }: { child: Child; device: Device }): ReactNode {
  const format = useFormat()
  const isOnline = useOnline()
  const signOut = useSignOutDevice(child.id, device.deviceId)
  const kind = device.deviceKind ?? 'other'
  const kindLabel = t(`children.devices.kinds.${kind}`)
  const title = device.handedOverBy ? t('handOver.deviceLabel', { device: kindLabel }) : kindLabel

  async function handleSignOut(): Promise<void> {
    const isSure = await confirm({
      title: t('children.devices.confirmTitle'),
      message: t('children.devices.confirm', { name: child.displayName }),
      label: t('children.devices.signOut'),
      variant: 'danger',
    })
    if (!isSure) return
    signOut
      .mutateAsync()
      .then(() => showToast({ message: t('children.devices.signedOut') }), showError)
  }

  return (
    <Row
      leading={<IconTile name={ICONS[kind]} tone="success" />}
      title={title}
      caption={t('children.devices.lastUsed', { when: format.instant(device.lastUsedAt) })}
      trailing={
        <Button
          variant="plain"
          label={t('children.devices.signOut')}
          aria-label={t('children.devices.signOutNamed', { device: title })}
          className="-mx-2"
          disabled={!isOnline || signOut.isPending}
          onPress={handleSignOut}
        />
      }
    />
  )
}

export function DeviceList({ child }: { child: Child }): ReactNode {
  return (
    <Card>
      <QueryState compact query={useDevices(child.id)}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((device) => <DeviceRow key={device.deviceId} child={child} device={device} />)
          ) : (
            <Row
              leading={<IconTile name="phone-portrait" tone="soft" />}
              title={t('children.devices.none')}
              caption={t('children.devices.noneHint')}
            />
          )
        }
      </QueryState>
    </Card>
  )
}
