import { taskFields } from '@tidyjar/api/inputs/task'
import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { Task } from '@/entities/task'
import { ChildrenField, FieldErrorNotice, useDefaultChildIds } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { toggleItem } from '@/shared/lib/toggle-item'
import { Card } from '@/shared/ui/card'
import { Field, SubmitButton } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { Segmented } from '@/shared/ui/segmented'
import { Text } from '@/shared/ui/text'
import { listUnassignedChildIds } from '../model/build-task'
import { AGE_BANDS, IDEAS_BY_AGE_BAND, type AgeBand, type Idea } from '../model/ideas'
import { useAddIdeas } from '../model/use-add-ideas'
import { IdeaRow } from './idea-row'

const schema = taskFields.pick({ childIds: true })

export function IdeasForm({ currentTasks }: { currentTasks: Task[] }): ReactNode {
  // The age band only filters the list. It is neither saved nor sent.
  const [ageBand, setAgeBand] = useState<AgeBand>('earlySchool')
  const [checkedIdeas, setCheckedIdeas] = useState<Idea[]>([])
  const addIdeas = useAddIdeas(currentTasks)

  function isAdded(idea: Idea, childIds: string[]): boolean {
    return childIds.length > 0 && listUnassignedChildIds(idea, childIds, currentTasks).length === 0
  }

  function listNewIdeas(childIds: string[]): Idea[] {
    return checkedIdeas.filter((idea) => !isAdded(idea, childIds))
  }

  const { form, submit } = useZodForm({
    schema,
    defaultValues: { childIds: useDefaultChildIds() },
    onSubmit: ({ childIds }) => addIdeas(listNewIdeas(childIds), childIds),
  })
  const { control } = form
  const selectedChildIds = useWatch({ control, name: 'childIds' })
  const count = listNewIdeas(selectedChildIds).length

  return (
    <Screen
      exit="close"
      title={t('ideas.title')}
      footer={
        <>
          <FieldErrorNotice control={control} />
          <SubmitButton
            control={control}
            disabled={count === 0}
            label={count > 0 ? t('ideas.add', { count }) : t('ideas.addNone')}
            onPress={submit}
          />
        </>
      }
    >
      <ChildrenField control={control} name="childIds" />
      <Field label={t('ideas.age')}>
        <Segmented
          label={t('ideas.age')}
          options={AGE_BANDS.map((value) => ({ value, label: t(`ideas.ageBands.${value}`) }))}
          value={ageBand}
          onChange={setAgeBand}
        />
      </Field>
      <Card>
        {IDEAS_BY_AGE_BAND[ageBand].map((idea) => (
          <IdeaRow
            key={idea.id}
            idea={idea}
            checked={checkedIdeas.includes(idea)}
            isAdded={isAdded(idea, selectedChildIds)}
            onToggle={() => setCheckedIdeas(toggleItem(checkedIdeas, idea))}
          />
        ))}
      </Card>
      <Text variant="caption" className="text-center">
        {t('ideas.hint')}
      </Text>
    </Screen>
  )
}
