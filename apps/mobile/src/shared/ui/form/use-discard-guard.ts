import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { t } from '../../i18n'
import { confirm } from '../dialog'

/** Asks before the screen closes on what was typed and not saved. */
export function useDiscardGuard<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): void {
  const navigation = useNavigation()
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control })
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    const discards = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      label: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      variant: 'danger',
    })
    if (discards) navigation.dispatch(data.action)
  })
}
