import { ZONE_LIST } from '@tidyjar/dates/zone-list'
import { amountText, CURRENCY_CODES, decimalsOf } from '@tidyjar/money'
import { getCalendars } from 'expo-localization'
import { LOCALE } from '@/shared/i18n'
import type { Option } from '@/shared/ui/form'

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'MXN', 'INR']

export function deviceZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC'
}

export const CURRENCY_OPTIONS: Option[] = [
  ...COMMON_CURRENCIES.map((code) => ({
    value: code,
    label: `${code} · ${amountText(5 * 10 ** decimalsOf(code), code, LOCALE)}`,
  })),
  ...CURRENCY_CODES.filter((code) => !COMMON_CURRENCIES.includes(code)).map((code) => ({
    value: code,
    label: code,
  })),
]

/** The device's zone comes first. */
export function zoneOptions(): Option[] {
  const options = ZONE_LIST.map(({ name, label }) => ({ value: name, label }))
  const here = deviceZone()
  const first = options.find(({ value }) => value === here) ?? {
    value: here,
    label: here.replace(/_/g, ' '),
  }
  return [first, ...options.filter((option) => option !== first)]
}
