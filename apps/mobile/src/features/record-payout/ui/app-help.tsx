import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useStore } from '@/shared/lib/store'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { openLink } from '../model/open-link'
import { storePages } from '../model/payment-apps'
import type { PayoutQuestion } from '../model/payout-question'
import { linkTrouble, openPaymentApp } from '../model/start-payment'

interface Props {
  question: PayoutQuestion
  canRecord: boolean
  onCash: () => void
}

/** The ways on when the payment app didn't open. A browser can't tell that, so the parent may say so. */
export function AppHelp({ question, canRecord, onCash }: Props): ReactNode {
  const { currency } = useFormat()
  const trouble = useStore(linkTrouble)
  const [saidMissing, setSaidMissing] = useState(false)
  const app = t(`payout.methods.${question.method}`)
  return (
    <>
      {trouble && <Banner tone="warning" message={t(`payout.question.${trouble}`, { app })} />}
      <View className="items-start">
        <Button
          variant="plain"
          icon="open-outline"
          label={t('payout.question.reopen', { app })}
          onPress={() => openPaymentApp(question, currency)}
        />
        {trouble === 'missing' || saidMissing ? (
          <>
            {storePages(question.method).map(({ store, url }) => (
              <Button
                key={store}
                variant="plain"
                icon="download-outline"
                label={t(`payout.question.stores.${store}`)}
                onPress={() => openLink(url)}
              />
            ))}
            <Button
              variant="plain"
              icon="cash-outline"
              label={t('payout.question.cash')}
              disabled={!canRecord}
              onPress={onCash}
            />
          </>
        ) : (
          <Button
            variant="plain"
            icon="help-circle-outline"
            label={t('payout.question.noApp', { app })}
            onPress={() => setSaidMissing(true)}
          />
        )}
      </View>
    </>
  )
}
