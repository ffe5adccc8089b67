import * as iso4217 from 'dinero.js/currencies'

const CURRENCIES = new Map<string, { base: number | readonly number[]; exponent: number }>(
  Object.entries(iso4217),
)

/** 500.00 in a currency with two decimals. */
const BASE_LIMIT_CENTS = 50_000

// Where the base limit is worth under about 50 US dollars, it grows by this many powers of ten.
const LIMIT_POWERS: Record<number, string> = {
  1: 'AFN ALL BDT BIF BTN BWP CUP CVE CZK DOP EGP ERN GHS GMD GNF HNL INR KGS LSL MDL MKD MRU MUR MVR MXN MZN NAD NIO PHP PYG RUB SCR SLE SRD STN SZL THB TRY TWD UAH UGX UYU ZAR ZMW ZWG RWF KRW',
  2: 'AMD AOA DZD ETB GYD HTG HUF JMD KES KZT LKR LRD NPR PKR RSD SOS SDG CRC VES VED VND YER',
  3: 'ARS CDF COP KHR MGA MMK MNT MWK NGN SSP TZS KPW',
  4: 'IDR IQD LAK LBP SYP UZS',
  5: 'IRR',
}

const LIMITS = new Map(
  Object.entries(LIMIT_POWERS).flatMap(([power, codes]) =>
    codes.split(' ').map((code) => [code, BASE_LIMIT_CENTS * 10 ** Number(power)] as const),
  ),
)

export const CURRENCY_CODES: readonly string[] = [...CURRENCIES.keys()]

export function isCurrency(code: string): boolean {
  return CURRENCIES.has(code)
}

/** The digits after the decimal mark: 2 for USD, 0 for JPY, 3 for KWD. */
export function decimalsOf(currency: string): number {
  const unit = CURRENCIES.get(currency)
  if (!unit) throw new RangeError(`Unknown currency ${currency}`)
  // dinero.js counts MGA and MRU in fifths, but ISO 4217 gives them two decimals.
  return unit.base === 10 ? unit.exponent : 2
}

/** The largest single amount, which is also how far below zero a balance may go. */
export function limitCentsOf(currency: string): number {
  return LIMITS.get(currency) ?? BASE_LIMIT_CENTS
}

/** The highest price of a savings goal: 10,000.00 where `limitCentsOf` is 500.00. */
export function getGoalLimitCents(currency: string): number {
  return limitCentsOf(currency) * 20
}
