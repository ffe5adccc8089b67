import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Image, View } from 'react-native'
import { LanguageButton } from '@/features/choose-language'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Pressable } from '@/shared/ui/pressable'
import { Screen, ScreenTitle } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'

export function WelcomeScreen(): ReactNode {
  const choices = (
    <View className="gap-3">
      <Button label={t('auth.welcome.parent')} onPress={() => router.push('/sign-up')} />
      <Button
        variant="secondary"
        label={t('auth.welcome.child')}
        onPress={() => router.push('/join')}
      />
      <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-1">
        <Text variant="caption">{t('auth.welcome.promise')}</Text>
        <Pressable className="min-h-11 justify-center" onPress={() => router.push('/privacy')}>
          <Text variant="label" tone="primary">
            {t('auth.welcome.privacy')}
          </Text>
        </Pressable>
      </View>
    </View>
  )
  return (
    <Screen footer={choices}>
      <LanguageButton />
      <View className="grow items-center justify-center gap-2">
        <Image
          aria-hidden
          source={require('../../../../assets/logo.png')}
          style={{ width: 112, height: 112 }}
        />
        <ScreenTitle variant="hero">{t('common.appName')}</ScreenTitle>
        <Text tone="soft" className="text-center text-lg">
          {t('auth.welcome.tagline')}
        </Text>
      </View>
    </Screen>
  )
}
