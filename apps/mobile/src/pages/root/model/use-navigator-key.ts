import { useNavigationContainerRef } from 'expo-router'
import { useEffect, useState } from 'react'
import { getLanguage, subscribeToLanguage } from '@/shared/i18n'

/** A `key` that remounts the screens when the language changes, because `t` is not reactive. */
export function useNavigatorKey(): string {
  const navigation = useNavigationContainerRef()
  const [language, setLanguage] = useState(getLanguage)
  useEffect(
    () =>
      subscribeToLanguage(() => {
        if (getLanguage() === language) return
        // A nested navigator stores its state only on its first action. Without this call, one
        // that has had no action would remount on its first route instead of the open one.
        navigation.resetRoot(navigation.getRootState())
        setLanguage(getLanguage())
      }),
    [navigation, language],
  )
  return language
}
