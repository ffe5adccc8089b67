import { dataOf, type Schemas } from '@tidyjar/api'
import type { Member } from './members'
import { drawPhoto } from './photos'

type Occurrence = Schemas['Occurrence']

export interface DemoChild extends Member {
  color: string
}

async function uploadPhoto(child: DemoChild, { id, icon }: Occurrence): Promise<string> {
  const form = new FormData()
  form.set('occurrenceId', id)
  form.set('file', new Blob([await drawPhoto(icon === 'paw' ? 'dog' : 'bed', child.color)]))
  const proof = await dataOf(
    child.api.POST('/proofs', { body: { occurrenceId: id, file: '' }, bodySerializer: () => form }),
  )
  return proof.id
}

/** Sends in those of today's tasks that the child gets round to. */
export async function doChores(
  child: DemoChild,
  getsDone: (occurrence: Occurrence) => boolean,
): Promise<Occurrence[]> {
  const { items } = await dataOf(
    child.api.GET('/children/{id}/occurrences', { params: { path: { id: child.id } } }),
  )
  const done = items.filter((occurrence) => occurrence.status === 'todo' && getsDone(occurrence))
  for (const occurrence of done) {
    const proofId = occurrence.proofType === 'photo' ? await uploadPhoto(child, occurrence) : null
    await dataOf(
      child.api.POST('/occurrences/{id}/submit', {
        params: { path: { id: occurrence.id } },
        body: { proofId },
      }),
    )
  }
  return done
}

export async function approveAll(parent: Member, sent: Occurrence[]): Promise<void> {
  await Promise.all(
    sent.map(({ id }) =>
      dataOf(parent.api.POST('/occurrences/{id}/approve', { params: { path: { id } } })),
    ),
  )
}

export async function payOut(
  parent: Member,
  child: Member,
  amountCents: number,
  note: string,
): Promise<void> {
  const params = { header: { 'idempotency-key': crypto.randomUUID() } }
  await dataOf(
    parent.api.POST('/payouts', {
      params,
      body: { childId: child.id, amountCents, method: 'cash', note },
    }),
  )
}
