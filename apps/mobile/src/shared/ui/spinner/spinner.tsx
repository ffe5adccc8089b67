import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { t } from '../../i18n'
import { TONES, type Tone } from '../tone'

export function Spinner({ tone = 'primary', large }: { tone?: Tone; large?: boolean }): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={large ? 'large' : 'small'}
      colorClassName={TONES[tone].accent}
    />
  )
}
