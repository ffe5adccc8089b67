import { useFocusEffect } from 'expo-router'
import { useCallback, useRef } from 'react'
import { t } from '../../i18n'

/** True when the focus is on `body`, or on an element of a screen that is now hidden. */
function isFocusLost(): boolean {
  return !(document.activeElement as HTMLElement | null)?.offsetParent
}

/**
 * Sets the page title while the screen is shown, and returns props for its heading. The heading
 * takes a lost focus, so that a screen reader announces the new screen and Tab starts there.
 */
export function usePageHeading(pageTitle: string): object {
  const ref = useRef<HTMLElement>(null)
  useFocusEffect(
    useCallback(() => {
      const appName = t('common.appName')
      document.title = pageTitle === appName ? appName : `${pageTitle} · ${appName}`
      if (isFocusLost()) ref.current?.focus({ preventScroll: true })
    }, [pageTitle]),
  )
  return { ref, tabIndex: -1 }
}
