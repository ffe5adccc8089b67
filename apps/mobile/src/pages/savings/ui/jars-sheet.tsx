import { getJarBalances, limitCentsOf, splitEarning } from '@tidyjar/money'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { JarTiles, useDisableJars, useSetJars } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { Button } from '@/shared/ui/button'
import { confirm } from '@/shared/ui/dialog'
import { KEYBOARDS, SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'
import { jarsSchema } from '../model/schemas'

const SUGGESTED_PERCENTAGES = { savePercent: 40, givePercent: 10 }
const PERCENT_FIELDS = ['savePercent', 'givePercent'] as const

/** Scales the example earning with the currency: 10.00 where the limit is 500.00. */
const EXAMPLE_DIVISOR = 50

export function JarsSheet({ child, onClose }: { child: Child; onClose: () => void }): ReactNode {
  const name = child.displayName
  const format = useFormat()
  const setJars = useSetJars(child.id)
  const disableJars = useDisableJars(child.id)
  const { savePercent, givePercent } = child.jars ? child : SUGGESTED_PERCENTAGES
  const { form, submit } = useZodForm({
    schema: jarsSchema,
    defaultValues: { savePercent: String(savePercent), givePercent: String(givePercent) },
    onSubmit: (input) => setJars.mutateAsync(input).then(onClose),
  })
  const { control } = form
  const percentages = jarsSchema.safeParse(useWatch({ control })).data
  const exampleCents = limitCentsOf(format.currency) / EXAMPLE_DIVISOR

  async function handleDisable(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('jars.disable.title', { name }),
      message: t('jars.disable.message'),
      label: t('jars.disable.confirm'),
    })
    if (isConfirmed) await disableJars.mutateAsync().catch(showError).finally(onClose)
  }

  return (
    <Sheet
      title={t('jars.editTitle', { name })}
      caption={t('jars.editCaption')}
      leading={<Avatar person={child} size={40} />}
      onClose={useCloseGuard(control, onClose)}
    >
      <View className="flex-row gap-3">
        {PERCENT_FIELDS.map((field) => (
          <TextField
            key={field}
            selectTextOnFocus
            control={control}
            name={field}
            label={t(`jars.${field}`)}
            className="flex-1"
            {...KEYBOARDS.digits}
            onSubmitEditing={submit}
          />
        ))}
      </View>
      {percentages && (
        <View className="gap-2">
          <Text variant="caption">
            {t('jars.example', { amount: format.amount(exampleCents) })}
          </Text>
          <JarTiles jars={getJarBalances(exampleCents, splitEarning(exampleCents, percentages))} />
        </View>
      )}
      <SubmitButton control={control} label={t('jars.submit')} onPress={submit} />
      {child.jars && (
        <Button
          variant="plain"
          label={t('jars.disable.action')}
          loading={disableJars.isPending}
          onPress={handleDisable}
        />
      )}
    </Sheet>
  )
}
