import { dataOf } from '@tidyjar/api'
import type { TaskInput } from '@tidyjar/api/inputs/task'
import type { Day } from '@tidyjar/dates'
import type { Household } from './household'

/** Photo tasks start at `photoStartDate`, because photos are the slow part of seeding. */
export async function createTasks(
  { sam, maya, theo, ivy }: Household,
  photoStartDate: Day,
): Promise<void> {
  const daily = { recurrence: 'daily', proofType: 'none' } as const
  const withPhoto = { ...daily, proofType: 'photo', startDate: photoStartDate } as const
  const tasks: TaskInput[] = [
    {
      ...withPhoto,
      title: 'Make your bed',
      icon: 'bed',
      rewardCents: 50,
      childIds: [maya.id, theo.id, ivy.id],
      checklist: ['Sheet pulled flat', 'Pillow on top', 'Nothing on the floor'],
    },
    {
      ...withPhoto,
      title: 'Walk the dog',
      icon: 'paw',
      rewardCents: 150,
      childIds: [maya.id],
      dueTime: '18:00',
      notes: 'Once around the park. Take a bag.',
    },
    {
      ...withPhoto,
      title: 'Wash the car',
      icon: 'car',
      rewardCents: 400,
      childIds: [maya.id, theo.id],
      assignment: 'claim',
      recurrence: 'weekdays',
      weekdays: [6],
      allowEarly: true,
    },
    {
      ...daily,
      title: 'Read 20 minutes',
      icon: 'book',
      rewardCents: 25,
      childIds: [maya.id, theo.id],
    },
    {
      ...daily,
      title: 'Feed the fish',
      icon: 'fish',
      rewardCents: 10,
      childIds: [ivy.id],
      autoApprove: true,
    },
    {
      ...daily,
      title: 'Take out the trash',
      icon: 'trash',
      rewardCents: 75,
      childIds: [theo.id, maya.id],
      assignment: 'rotate',
      recurrence: 'weekdays',
      weekdays: [1, 4],
    },
  ]
  for (const body of tasks) await dataOf(sam.api.POST('/tasks', { body }))
}
