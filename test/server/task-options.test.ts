import { readdir } from 'node:fs/promises'
import { describe, expect, test } from 'vitest'
import {
  daysOf,
  ledgerOf,
  makeTask,
  occurrencesOf,
  SATURDAY,
  submitNext,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/chores'
import { refusal } from '../support/client'
import { makeFamily, standingOf } from '../support/family'
import { submitWithPhoto } from '../support/media'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function createFamilyWithTask(fields = {}) {
  const { parent, child } = await makeFamily(server)
  return { parent, child, task: await makeTask(parent, [child], fields) }
}

describe('repeats', () => {
  test('every second week skips the weeks between', async () => {
    const { child } = await createFamilyWithTask({
      recurrence: 'weekdays',
      weekdays: [1],
      intervalWeeks: 2,
    })
    await server.goTo('2027-01-11')
    expect(await daysOf(child)).toEqual([MONDAY, '2027-01-18'])
  })

  test("monthly from the 31st is due on February's last day", async () => {
    const { child } = await createFamilyWithTask({ recurrence: 'monthly', startDate: '2027-01-31' })
    await server.goTo('2027-02-25')
    expect(await daysOf(child)).toEqual(['2027-02-28'])
  })

  test('a task is due through its end date, and is then listed as past', async () => {
    const { parent, child, task } = await createFamilyWithTask({ endDate: TUESDAY })
    await server.goTo(WEDNESDAY)
    expect(await daysOf(child)).toEqual([MONDAY, TUESDAY])
    expect((await parent.get('/tasks?past=true')).items).toMatchObject([{ id: task.id }])
  })

  test('an end before the start is refused', async () => {
    const { parent, task } = await createFamilyWithTask({ startDate: TUESDAY })
    expect(await parent.send('PATCH', `/tasks/${task.id}`, { endDate: MONDAY })).toMatchObject(
      refusal(422, 'END_BEFORE_START'),
    )
  })
})

describe('early submission', () => {
  const EARLY_SATURDAY = { recurrence: 'weekdays', weekdays: [6], allowEarly: true }

  test('it is paid at once and counts toward the streak on its due day', async () => {
    const { parent, child } = await createFamilyWithTask(EARLY_SATURDAY)
    await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
    expect(await standingOf(child)).toMatchObject({ balanceCents: 200, currentStreak: 0 })
    await server.goTo(SATURDAY)
    expect(await standingOf(child)).toMatchObject({ balanceCents: 200, currentStreak: 1 })
  })

  test("next week's is refused until this week's due day is over", async () => {
    const { child } = await createFamilyWithTask(EARLY_SATURDAY)
    await server.goTo(SATURDAY)
    const [next] = await occurrencesOf(child, '2027-01-16')
    expect(next.availableFrom).toBe('2027-01-10')
    expect(await child.send('POST', `/occurrences/${next.id}/submit`)).toMatchObject(
      refusal(409, 'NOT_DUE_YET'),
    )
  })

  test('a rejection leaves time until the due day', async () => {
    const { parent, child } = await createFamilyWithTask(EARLY_SATURDAY)
    await parent.post(`/occurrences/${(await submitNext(child)).id}/reject`, { reason: 'Edges' })
    await server.goTo(THURSDAY)
    expect(await daysOf(child, 'rejected')).toEqual([SATURDAY])
  })

  test('work completed offline is accepted after the task was archived', async () => {
    const { parent, child, task } = await createFamilyWithTask(EARLY_SATURDAY)
    const [{ id }] = await occurrencesOf(child)
    await parent.patch(`/tasks/${task.id}`, { archived: true })
    expect(await child.post(`/occurrences/${id}/submit`)).toMatchObject({ status: 'submitted' })
  })
})

describe('auto-approval', () => {
  test('a repeated submission is paid once', async () => {
    const { child } = await createFamilyWithTask({ autoApprove: true })
    const { id } = await submitNext(child)
    expect(await child.post(`/occurrences/${id}/submit`)).toMatchObject({
      status: 'approved',
      decidedBy: null,
    })
    expect(await ledgerOf(child)).toMatchObject([{ type: 'task', amountCents: 200 }])
  })

  test('it is refused for a task with proof', async () => {
    const { parent, task } = await createFamilyWithTask({ proofType: 'photo' })
    expect(await parent.send('PATCH', `/tasks/${task.id}`, { autoApprove: true })).toMatchObject(
      refusal(422, 'AUTO_APPROVE_NEEDS_NO_PROOF'),
    )
  })

  test('asking for proof turns it off', async () => {
    const { parent, task } = await createFamilyWithTask({ autoApprove: true })
    expect(await parent.patch(`/tasks/${task.id}`, { proofType: 'photo' })).toMatchObject({
      autoApprove: false,
    })
  })

  test("taking back and resubmitting does not override a parent's undo", async () => {
    const { parent, child } = await createFamilyWithTask({ autoApprove: true })
    const { id } = await submitNext(child)
    await parent.post(`/occurrences/${id}/undo`)
    await child.post(`/occurrences/${id}/take-back`)
    expect(await submitNext(child)).toMatchObject({ status: 'submitted' })
  })

  test('a late arrival waits for a parent', async () => {
    const { child } = await createFamilyWithTask({ autoApprove: true })
    const [{ id }] = await occurrencesOf(child)
    await server.goTo(TUESDAY)
    expect(
      await child.post(`/occurrences/${id}/submit`, { completedAt: `${MONDAY}T20:00:00Z` }),
    ).toMatchObject({ status: 'submitted' })
  })
})

describe('take back', () => {
  test('it reopens the task and deletes the media', async () => {
    const { parent, child } = await createFamilyWithTask({ proofType: 'photo' })
    const { id, proofId } = await submitWithPhoto(child)
    expect(await child.post(`/occurrences/${id}/take-back`)).toMatchObject({
      status: 'todo',
      proofId: null,
      submittedAt: null,
    })
    expect(await parent.send('GET', `/proofs/${proofId}`)).toMatchObject({ status: 404 })
    const entries = await readdir(server.mediaDir, { recursive: true, withFileTypes: true })
    expect(entries.filter((entry) => entry.isFile())).toEqual([])
  })

  test('it is refused after a review', async () => {
    const { parent, child } = await createFamilyWithTask()
    const { id } = await submitNext(child)
    await parent.post(`/occurrences/${id}/approve`)
    expect(await child.send('POST', `/occurrences/${id}/take-back`)).toMatchObject(
      refusal(409, 'ALREADY_REVIEWED'),
    )
  })

  test('after the deadline it leaves the task missed', async () => {
    const { child } = await createFamilyWithTask()
    const { id } = await submitNext(child)
    await server.goTo(TUESDAY)
    expect(await child.post(`/occurrences/${id}/take-back`)).toMatchObject({ status: 'missed' })
  })

  test('it does not reopen a task that was archived meanwhile', async () => {
    const { parent, child, task } = await createFamilyWithTask()
    const { id } = await submitNext(child)
    await parent.patch(`/tasks/${task.id}`, { archived: true })
    expect(await child.post(`/occurrences/${id}/take-back`)).toMatchObject({ status: 'excused' })
  })
})

describe('praise', () => {
  test("it stays on the child's list through the day after the approval", async () => {
    const { parent, child } = await createFamilyWithTask({ recurrence: 'once' })
    await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`, {
      praise: 'So neat!',
    })
    await server.goTo(TUESDAY)
    expect(await occurrencesOf(child)).toMatchObject([{ praise: 'So neat!' }])
    await server.goTo(WEDNESDAY)
    expect(await occurrencesOf(child)).toEqual([])
  })

  test('an undo clears it', async () => {
    const { parent, child } = await createFamilyWithTask()
    const { id } = await submitNext(child)
    await parent.post(`/occurrences/${id}/approve`, { praise: 'So neat!' })
    await parent.post(`/occurrences/${id}/undo`)
    expect(await occurrencesOf(child)).toMatchObject([{ praise: null }])
  })
})

test("an occurrence carries its task's checklist", async () => {
  const { child } = await createFamilyWithTask({ checklist: [' Sheet flat ', 'Pillow on top'] })
  expect(await occurrencesOf(child)).toMatchObject([{ checklist: ['Sheet flat', 'Pillow on top'] }])
})
