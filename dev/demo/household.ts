import { connect, dataOf } from '@tidyjar/api'
import { AVATAR_COLORS } from '@tidyjar/api/inputs/child'
import type { TaskInput } from '@tidyjar/api/inputs/task'
import type { Day } from '@tidyjar/dates'
import type { DevServer } from '../server/dev-server'
import type { DemoChild } from './daily-life'
import { DEMO_PARENT } from './logins'
import { addJoinedChild, foundFamily, memberOf, type Member } from './members'

export type Household = Record<'sam' | 'alex', Member> & Record<'maya' | 'theo' | 'ivy', DemoChild>

export async function gatherHousehold(
  server: Pick<DevServer, 'url' | 'outbox'>,
  timeZone: string,
): Promise<Household> {
  const { url } = server
  const sam = await foundFamily(server, DEMO_PARENT, {
    name: 'The Riveras',
    currency: 'USD',
    timeZone,
  })

  const account = { ...DEMO_PARENT, displayName: 'Alex', email: 'alex@tidyjar.test' }
  const alex = memberOf(url, await dataOf(connect(url).POST('/auth/register', { body: account })))
  const { code } = await dataOf(sam.api.POST('/family/invites', { body: { email: account.email } }))
  await dataOf(alex.api.POST('/family/invites/accept', { body: { code } }))

  async function child(displayName: string, color: string): Promise<DemoChild> {
    return { ...(await addJoinedChild(url, sam, { displayName, avatarColor: color })), color }
  }
  const { purple, teal, pink } = AVATAR_COLORS
  return {
    sam,
    alex,
    maya: await child('Maya', purple),
    theo: await child('Theo', teal),
    ivy: await child('Ivy', pink),
  }
}

/** Photo tasks start later than the others, because photos are the slow part of seeding. */
export async function setUpChores(
  { sam, maya, theo, ivy }: Household,
  photosFrom: Day,
): Promise<void> {
  const daily = { recurrence: 'daily', proofType: 'none' } as const
  const withPhoto = { ...daily, proofType: 'photo', startDate: photosFrom } as const
  const tasks: TaskInput[] = [
    {
      ...withPhoto,
      title: 'Make your bed',
      icon: 'bed',
      rewardCents: 50,
      childIds: [maya.id, theo.id, ivy.id],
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
      ...daily,
      title: 'Read 20 minutes',
      icon: 'book',
      rewardCents: 25,
      childIds: [maya.id, theo.id],
    },
    { ...daily, title: 'Feed the fish', icon: 'fish', rewardCents: 10, childIds: [ivy.id] },
    {
      ...daily,
      title: 'Take out the trash',
      icon: 'trash',
      rewardCents: 75,
      childIds: [theo.id],
      recurrence: 'weekdays',
      weekdays: [1, 4],
    },
  ]
  for (const body of tasks) await dataOf(sam.api.POST('/tasks', { body }))

  for (const [{ id }, amountCents] of [
    [maya, 500],
    [theo, 300],
  ] as const) {
    const body = { amountCents, frequency: 'weekly', weekday: 1, enabled: true } as const
    await dataOf(sam.api.PUT('/children/{id}/allowance', { params: { path: { id } }, body }))
  }
  await dataOf(
    sam.api.POST('/streak-rules', { body: { days: 7, bonusCents: 100, repeatable: true } }),
  )
}
