import { rawTimeZones } from '@vvo/tzdb'

/** One zone for each region that keeps the same time. Hermes can't list zones itself. */
export const ZONE_LIST: { name: string; label: string }[] = rawTimeZones.map((zone) => ({
  name: zone.name,
  label: `${zone.mainCities.slice(0, 2).join(', ')} (${zone.countryName})`,
}))
