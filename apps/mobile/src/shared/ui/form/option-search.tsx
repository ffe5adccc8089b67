import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '../../i18n'
import { normalizeForSearch } from '../../lib/normalize-for-search'
import { Icon } from '../icon'
import { Input } from '../input'
import { Row } from '../row'
import { Text } from '../text'

const SHOWN = 7

export interface Option {
  value: string
  label: string
}

export function OptionSearch({
  options,
  value,
  onPick,
}: {
  options: Option[]
  value: string
  onPick: (value: string) => void
}): ReactNode {
  const [search, setSearch] = useState('')
  const words = normalizeForSearch(search).split(/\s+/)
  const matches = options.filter((option) =>
    words.every((word) => normalizeForSearch(`${option.label} ${option.value}`).includes(word)),
  )
  return (
    <>
      <Input
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <View className="min-h-88">
        {matches.slice(0, SHOWN).map((option) => (
          <Row
            key={option.value}
            title={option.label}
            trailing={option.value === value && <Icon name="checkmark" tone="primary" />}
            onPress={() => onPick(option.value)}
          />
        ))}
        {matches.length === 0 && <Text tone="soft">{t('common.noMatches')}</Text>}
        {matches.length > SHOWN && (
          <Text variant="caption" className="mt-3">
            {t('common.moreMatches', { count: matches.length - SHOWN })}
          </Text>
        )}
      </View>
    </>
  )
}
