import { dataOf } from '@tidyjar/api'
import type { TaskInput } from '@tidyjar/api/inputs/task'
import { findParentByEmail } from '@tidyjar/backend/repository/parents'
import type { DevServer } from '../server/dev-server'
import { DEMO_PARENT } from './logins'
import { addJoinedChild, foundFamily } from './members'

export async function seedDemoFamily(server: Omit<DevServer, 'stop'>): Promise<void> {
  if (await findParentByEmail(server.runtime.database, DEMO_PARENT.email)) return
  const sam = await foundFamily(server, DEMO_PARENT, {
    name: 'The Riveras',
    currency: 'USD',
    timeZone: 'America/New_York',
  })
  const maya = await addJoinedChild(server.url, sam, { displayName: 'Maya' })
  const theo = await addJoinedChild(server.url, sam, { displayName: 'Theo' })
  const ivy = await addJoinedChild(server.url, sam, { displayName: 'Ivy' })
  const tasks: TaskInput[] = [
    {
      title: 'Make your bed',
      icon: 'bed',
      rewardCents: 50,
      childIds: [maya.id, theo.id, ivy.id],
      proofType: 'photo',
      recurrence: 'daily',
    },
    {
      title: 'Walk the dog',
      icon: 'paw',
      rewardCents: 150,
      childIds: [maya.id],
      proofType: 'photo',
      recurrence: 'daily',
      dueTime: '18:00',
    },
    {
      title: 'Read 20 minutes',
      icon: 'book',
      rewardCents: 25,
      childIds: [maya.id, theo.id],
      proofType: 'none',
      recurrence: 'daily',
    },
  ]
  for (const body of tasks) await dataOf(sam.api.POST('/tasks', { body }))
}
