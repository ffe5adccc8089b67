import { getCalendars } from 'expo-localization'
import { useEffect, useState } from 'react'
import type { Option } from '@/shared/ui/form'
import { showError } from '@/shared/ui/toast'

export function deviceZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC'
}

/** `New York` for `America/New_York`. */
export function zonePlace(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ')
}

/** Zones near the device's come first. The list is large, so it loads only with the form. */
export function useZoneOptions(chosen: string): Option[] {
  const [listed, setListed] = useState<Option[]>([])
  useEffect(() => {
    import('@tidyjar/dates/zone-list').then(
      ({ zonesNear }) =>
        setListed(zonesNear(deviceZone()).map(({ name, label }) => ({ value: name, label }))),
      showError,
    )
  }, [])
  const unlisted = [...new Set([chosen, deviceZone()])]
    .filter((zone) => listed.every(({ value }) => value !== zone))
    .map((zone) => ({ value: zone, label: zonePlace(zone) }))
  return [...unlisted, ...listed]
}
