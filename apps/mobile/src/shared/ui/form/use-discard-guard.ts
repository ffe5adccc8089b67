import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { t } from '../../i18n'
import { confirm } from '../dialog'

function useHasUnsavedInput<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  isSaved?: boolean,
): boolean {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control })
  return isDirty && !isSubmitting && !(isSaved ?? isSubmitSuccessful)
}

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    label: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    variant: 'danger',
  })
}

/** Asks before the screen closes on what was typed and not saved. */
export function useDiscardGuard<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  /** For a form whose submit can succeed without saving. */
  isSaved?: boolean,
): void {
  const navigation = useNavigation()
  usePreventRemove(useHasUnsavedInput(control, isSaved), async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action)
  })
}

/** The same for a sheet: gives the function to pass as its `onClose`. */
export function useCloseGuard<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  onClose: () => void,
): () => void {
  const hasUnsavedInput = useHasUnsavedInput(control)
  return async () => {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose()
  }
}
