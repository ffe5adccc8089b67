import { CURRENCY_CODES } from '@tidyjar/money'
import { getLanguage } from '@/shared/i18n'
import type { Option } from '@/shared/ui/form'

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'MXN', 'INR']

export function currencyOptions(): Option[] {
  // Hermes has no DisplayNames.
  const names =
    'DisplayNames' in Intl
      ? new Intl.DisplayNames(getLanguage(), { type: 'currency', fallback: 'none' })
      : undefined
  return [...new Set([...COMMON_CURRENCIES, ...CURRENCY_CODES])].map((code) => {
    const name = names?.of(code)
    return { value: code, label: name ? `${code} · ${name}` : code }
  })
}
