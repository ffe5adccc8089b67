import { makeTask, occurrencesOf, submitNext, THURSDAY, SATURDAY } from '../../../support/chores'
import { makeLivedInFamily } from '../../../support/lived-in-family'
import { submitWithPhoto } from '../../../support/media'
import { giveMoney } from '../../../support/money'
import type { TestServer } from '../../../support/test-server'

const OPEN_TASKS = [
  {
    title: 'Make your bed',
    icon: 'bed',
    proofType: 'photo',
    dueTime: '18:00',
    notes: 'The clean sheets are in the hall.',
    checklist: ['Sheet pulled flat', 'Pillow on top'],
  },
  { title: 'Practice piano', proofType: 'video' },
]

/** A family on its fourth day, whose first child has an occurrence in each status. */
export async function makeTourFamily(server: TestServer, names?: string[]) {
  const family = await makeLivedInFamily(server, names)
  const { parent, child, children } = family
  await server.goTo(THURSDAY)

  await submitWithPhoto(child)
  for (const title of ['Put laundry away', 'Read 20 minutes', 'Take out the trash'])
    await makeTask(parent, [child], { title })
  const [approved, rejected] = [await submitNext(child), await submitNext(child)]
  await submitNext(child)
  await parent.post(`/occurrences/${approved.id}/approve`, { praise: 'Great job!' })
  await parent.post(`/occurrences/${rejected.id}/reject`, { reason: 'You missed a spot' })

  for (const task of OPEN_TASKS) await makeTask(parent, [child], task)
  await makeTask(parent, children, { title: 'Walk the dog', assignment: 'rotate' })
  await makeTask(parent, children, { title: 'Wash the car', assignment: 'claim' })
  await parent.post(`/children/${child.id}/pauses`, { from: SATURDAY, to: SATURDAY })
  await parent.post('/streak-rules', { days: 7, bonusCents: 300, repeatable: true })
  await giveMoney(parent, child, 2000)
  await child.post('/payout-requests', { amountCents: 300, note: 'Stickers' })

  const occurrences = await occurrencesOf(child)
  return { ...family, occurrence: occurrences.find(({ title }) => title === 'Make your bed') }
}

export type TourFamily = Awaited<ReturnType<typeof makeTourFamily>>
