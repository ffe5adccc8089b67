import { useMutation } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import type { Language } from '@tidyjar/i18n'
import { useEffect } from 'react'
import { api } from '@/shared/api/client'
import { useLanguageState } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { showError } from '@/shared/ui/toast'
import { useParentAccount } from './use-account'

function saveAccountLanguage(language: Language): Promise<undefined> {
  return dataOf(api.PUT('/me/language', { body: { language } }))
}

/** Saves the app's language as the account's e-mail language whenever the two differ. */
export function useAccountLanguageSync(): void {
  const { language } = useLanguageState()
  const accountLanguage = useParentAccount().data?.language
  const isOnline = useOnline()
  const { mutate } = useMutation({ mutationFn: saveAccountLanguage, onError: showError })
  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) mutate(language)
  }, [isOnline, accountLanguage, language, mutate])
}
