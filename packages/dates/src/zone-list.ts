import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb'

const DAY_MINUTES = 24 * 60

/** The same country comes first, then the nearest clocks, and of those the same continent's. */
function distance(zone: RawTimeZone, from: RawTimeZone | undefined): number {
  if (zone === from) return -1
  return (
    (zone.countryCode === from?.countryCode ? 0 : DAY_MINUTES) +
    Math.abs(zone.rawOffsetInMinutes - (from?.rawOffsetInMinutes ?? 0)) +
    (zone.continentCode === from?.continentCode ? 0 : 1)
  )
}

/**
 * One zone for each region that keeps the same time, since Hermes can't list zones itself. The
 * region of `home` is first and goes by that name, also if it is an alias such as `Asia/Calcutta`.
 */
export function zonesNear(home: string): { name: string; label: string }[] {
  const region =
    rawTimeZones.find(({ name }) => name === home) ??
    rawTimeZones.find(({ group }) => group.includes(home))
  return [...rawTimeZones]
    .sort((one, other) => distance(one, region) - distance(other, region))
    .map((zone) => ({
      name: zone === region ? home : zone.name,
      label: `${zone.alternativeName} · ${zone.mainCities[0]}, ${zone.countryName}`,
    }))
}
