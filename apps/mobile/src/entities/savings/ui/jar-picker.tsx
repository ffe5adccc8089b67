import { JARS, type Jar, type JarBalances } from '@tidyjar/money'
import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Segmented } from '@/shared/ui/segmented'

interface Props {
  jars: JarBalances
  value: Jar
  label?: string
  options?: readonly Jar[]
  onChange: (jar: Jar) => void
}

export function JarPicker({
  jars,
  label = t('jars.jar'),
  options = JARS,
  ...selection
}: Props): ReactNode {
  const format = useFormat()
  return (
    <Segmented
      label={label}
      options={options.map((jar) => ({
        value: jar,
        label: t('jars.option', {
          jar: t(`jars.names.${jar}`),
          amount: format.amount(jars[`${jar}Cents`]),
        }),
      }))}
      {...selection}
    />
  )
}
