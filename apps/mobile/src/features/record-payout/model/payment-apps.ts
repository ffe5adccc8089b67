import type { PayoutMethod } from '@tidyjar/api/inputs/ledger'
import type { TextKey } from '@tidyjar/i18n'
import { decimalText } from '@tidyjar/money'
import { Platform } from 'react-native'
import { t } from '@/shared/i18n'

export type AppMethod = Exclude<PayoutMethod, 'cash'>

const STORES = ['ios', 'android'] as const

interface Payment {
  amountCents: number
  currency: string
  /** May be empty. */
  handle: string
}

interface PaymentApp {
  appStoreId: string
  androidPackage: string
  /** What a parent should know before it opens. */
  about: (currency: string) => TextKey
  link: (payment: Payment) => string
}

// `URLSearchParams` would write a space as `+`, which only web forms read back as a space.
function query(values: Record<string, string | false>): string {
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')
}

/** None of these apps documents a link for paying a person, so any of them may change. */
export const PAYMENT_APPS: Record<AppMethod, PaymentApp> = {
  venmo: {
    appStoreId: '351727428',
    androidPackage: 'com.venmo',
    about: (currency) =>
      currency === 'USD' ? 'payout.about.venmo' : 'payout.about.venmoOtherCurrency',
    link({ amountCents, currency, handle }) {
      const recipients = handle.replace(/^(?:.*venmo\.com\/(?:u\/)?([^/?#]*).*|@+)/i, '$1')
      const amount = currency === 'USD' && decimalText(amountCents, currency)
      const note = t('payout.linkNote')
      return Platform.OS === 'web'
        ? `https://venmo.com/${encodeURIComponent(recipients)}?txn=pay&audience=private&${query({ amount, note })}`
        : `venmo://paycharge?txn=pay&audience=private&${query({ recipients, amount, note })}`
    },
  },
  zelle: {
    appStoreId: '1260755201',
    androidPackage: 'com.zellepay.zelle',
    about: () => 'payout.about.zelle',
    link: () => 'https://www.zelle.com/get-started',
  },
  googlepay: {
    appStoreId: '1193357041',
    androidPackage: 'com.google.android.apps.nbu.paisa.user',
    about: () => 'payout.about.googlepay',
    link({ amountCents, currency, handle }) {
      if (Platform.OS === 'web') return 'https://pay.google.com/'
      const app = Platform.OS === 'ios' ? 'gpay://upi/pay' : 'upi://pay'
      // UPI pays only rupees, and only to an id such as name@bank.
      if (currency !== 'INR' || !handle.includes('@')) return app
      return `${app}?${query({ pa: handle, am: decimalText(amountCents, currency), cu: currency })}`
    },
  },
}

/** The app's page in this phone's store. A browser gets both stores. */
export function storePages(method: AppMethod): { store: (typeof STORES)[number]; url: string }[] {
  const { appStoreId, androidPackage } = PAYMENT_APPS[method]
  const urls = {
    ios: `https://apps.apple.com/app/id${appStoreId}`,
    android: `https://play.google.com/store/apps/details?id=${androidPackage}`,
  }
  return STORES.filter((store) => Platform.OS === store || Platform.OS === 'web').map((store) => ({
    store,
    url: urls[store],
  }))
}
