import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useAddChild } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { JoinCodeCard } from '@/features/share-join-code'
import { t } from '@/shared/i18n'
import { goBack } from '@/shared/lib/go-back'
import { Button } from '@/shared/ui/button'
import { Screen } from '@/shared/ui/screen'
import { ConsentStep } from './consent-step'
import { DetailsStep } from './details-step'

export function AddChildScreen(): ReactNode {
  const { consentedAt, children } = useFamily()
  const { data: added, mutateAsync: addChild } = useAddChild()
  if (!consentedAt) return <ConsentStep />
  if (!added) return <DetailsStep onSubmit={addChild} />
  return (
    <Screen
      exit="close"
      title={t('children.joinCode.title')}
      footer={
        <>
          <Button
            icon="bulb"
            label={t('ideas.firstTasks')}
            onPress={() => router.replace(`/ideas?childId=${added.id}`)}
          />
          <View className="flex-row flex-wrap justify-around">
            <Button
              variant="plain"
              label={t('children.add.firstTask')}
              onPress={() => router.replace(`/tasks/new?childId=${added.id}`)}
            />
            <Button variant="plain" label={t('common.done')} onPress={goBack} />
          </View>
        </>
      }
    >
      <JoinCodeCard
        child={children.find(({ id }) => id === added.id) ?? added}
        firstCode={added.joinCode}
      />
    </Screen>
  )
}
