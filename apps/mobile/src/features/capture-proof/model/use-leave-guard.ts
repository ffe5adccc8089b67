import type { MediaType } from '@tidyjar/api/inputs/proof'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { t } from '@/shared/i18n'
import { confirm } from '@/shared/ui/dialog'

/** Asks before the screen closes on a photo or video that isn't in the queue yet. */
export function useLeaveGuard(unsentMediaType: MediaType | undefined): void {
  const navigation = useNavigation()
  usePreventRemove(unsentMediaType !== undefined, async ({ data }) => {
    const leaves = await confirm({
      title: t('capture.leave.title'),
      message: unsentMediaType && t(`capture.${unsentMediaType}.leave`),
      label: t('capture.leave.confirm'),
      cancelLabel: t('capture.leave.cancel'),
      variant: 'danger',
    })
    if (leaves) navigation.dispatch(data.action)
  })
}
