import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Task } from '@/entities/task'
import { ChildrenField, FieldErrorNotice } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { goBack } from '@/shared/lib/go-back'
import { DateTimeField } from '@/shared/ui/date-time'
import { KEYBOARDS, SubmitButton, TextField, useDiscardGuard } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { showToast } from '@/shared/ui/toast'
import { createTaskSchema, type TaskValues } from '../model/schema'
import { useSaveTask } from '../model/use-save-task'
import { ArchiveButton } from './archive-button'
import { AssignmentField } from './fields/assignment-field'
import { NotesField } from './fields/notes-field'
import { ProofField } from './fields/proof-field'
import { RepeatField } from './fields/repeat-field'
import { TitleField } from './fields/title-field'
import { SchedulePreview } from './schedule-preview'

interface Props {
  title: string
  values: TaskValues
  /** The task to change. Without one, saving makes a new task. */
  task?: Task
  /** The header's action for a new task. */
  action?: ReactNode
}

export function TaskForm({ title, values, task, action }: Props): ReactNode {
  const { currency } = useFormat()
  const save = useSaveTask(task)
  const [isFinished, setIsFinished] = useState(false)
  const { form, submit } = useZodForm({
    schema: createTaskSchema(currency),
    defaultValues: values,
    values,
    async onSubmit(draft) {
      if (!(await save(draft))) return
      showToast({ message: t('tasks.saved') })
      setIsFinished(true)
    },
  })
  const { control } = form
  useDiscardGuard(control, isFinished)
  // In an effect, so that the guard has let go by then.
  useEffect(() => {
    if (isFinished) goBack()
  }, [isFinished])

  return (
    <Screen
      exit="close"
      title={title}
      action={
        task && !task.archived ? (
          <ArchiveButton task={task} onArchived={() => setIsFinished(true)} />
        ) : (
          action
        )
      }
      footer={
        <>
          <FieldErrorNotice
            control={control}
            fallback={<SchedulePreview control={control} task={task} />}
          />
          <SubmitButton
            control={control}
            disabled={isFinished}
            label={t(task?.archived ? 'tasks.restore' : 'tasks.save')}
            onPress={submit}
          />
        </>
      }
    >
      <TitleField control={control} autoFocus={values.title === ''} />
      <ChildrenField control={control} name="childIds" />
      <AssignmentField control={control} />
      <RepeatField control={control} task={task} />
      <View className="flex-row flex-wrap gap-3">
        <TextField
          control={control}
          name="rewardCents"
          label={t('tasks.reward', { currency })}
          className="min-w-[7.5rem] flex-1"
          {...KEYBOARDS.amount}
          onSubmitEditing={submit}
        />
        <DateTimeField
          optional
          control={control}
          name="dueTime"
          mode="time"
          label={t('tasks.dueTime')}
          className="min-w-48 web:min-w-[min(12rem,100%)] flex-1"
        />
      </View>
      <ProofField control={control} />
      <NotesField control={control} />
    </Screen>
  )
}
