import { dataOf, type Schemas } from '@tidyjar/api'
import { weekdayOf } from '@tidyjar/dates'
import type { Member } from './members'
import { drawPhoto } from './photos'

type Occurrence = Schemas['Occurrence']

export interface DemoChild extends Member {
  color: string
}

async function uploadPhoto(child: DemoChild, { id, icon, dueDate }: Occurrence): Promise<string> {
  const form = new FormData()
  form.set('occurrenceId', id)
  form.set(
    'file',
    new Blob([await drawPhoto(icon === 'paw' ? 'dog' : 'bed', child.color, weekdayOf(dueDate))]),
  )
  const proof = await dataOf(
    child.api.POST('/proofs', { body: { occurrenceId: id, file: '' }, bodySerializer: () => form }),
  )
  return proof.id
}

/** Submits the child's own tasks of today that pass `shouldSubmit`. Extra jobs stay unclaimed. */
export async function submitDueTasks(
  child: DemoChild,
  shouldSubmit: (occurrence: Occurrence) => boolean,
): Promise<Occurrence[]> {
  const { items } = await dataOf(
    child.api.GET('/children/{id}/occurrences', { params: { path: { id: child.id } } }),
  )
  const ownTasks = items.filter(
    ({ status, assignment }) => status === 'todo' && assignment !== 'claim',
  )
  const submissions: Occurrence[] = []
  for (const occurrence of ownTasks.filter(shouldSubmit)) {
    const proofId = occurrence.proofType === 'photo' ? await uploadPhoto(child, occurrence) : null
    const params = { path: { id: occurrence.id } }
    submissions.push(
      await dataOf(child.api.POST('/occurrences/{id}/submit', { params, body: { proofId } })),
    )
  }
  return submissions
}

export async function approveAll(
  parent: Member,
  submissions: Occurrence[],
  praise?: string,
): Promise<void> {
  const items = submissions.flatMap(({ id, submittedAt }) =>
    submittedAt ? { id, submittedAt } : [],
  )
  if (items.length > 0)
    await dataOf(parent.api.POST('/reviews/approve', { body: { items, praise } }))
}
