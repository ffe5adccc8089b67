import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { startAutoLock } from '@/entities/session'
import { watchConnection } from '@/shared/api/connection'
import { restoreCache } from '@/shared/api/saved-cache'
import { restoreServerClock } from '@/shared/api/server-clock'
import { restoreSignIn } from '@/shared/api/session'
import { restoreAppearance } from '@/shared/config/appearance'
import { FONTS } from '@/shared/config/fonts'
import { restoreLanguagePreference } from '@/shared/i18n'

void SplashScreen.preventAutoHideAsync()

/** Says when the first screen can be drawn. Whatever can't be restored starts out empty. */
export function useStartup(): boolean {
  const [hasFonts, fontError] = useFonts(FONTS)
  const [isRestored, setIsRestored] = useState(false)
  const isReady = isRestored && (hasFonts || fontError !== null)
  useEffect(() => {
    void Promise.allSettled([
      restoreSignIn().then(startAutoLock).finally(restoreCache),
      restoreServerClock(),
      restoreAppearance(),
      restoreLanguagePreference(),
    ]).then(() => setIsRestored(true))
  }, [])
  useEffect(() => watchConnection(), [])
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])
  return isReady
}
