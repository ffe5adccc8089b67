import type { PauseInput } from '@tidyjar/api/inputs/pause'
import { instantAt, shiftDay } from '@tidyjar/dates'
import type { Pause } from '../domain/pause'
import { notFound, Refusal } from '../domain/refusal'
import { deletePause, insertPause, listPauses } from '../repository/pauses'
import { listChildStates, listUnfinished } from '../repository/planning'
import { listCurrentTasks } from '../repository/tasks'
import type { ParentContext } from './access'
import { catchUpPayments } from './catch-up'
import type { FamilyContext } from './context'
import { excusePaused, replanTasks, settleStreaks } from './planning'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

/** An ended pause stays in the list, and counts toward `MAX_PAUSES`, for this many days. */
const LISTED_DAYS = 30
const MAX_PAUSES = 200

export function viewPauses(context: FamilyContext): Promise<Pause[]> {
  return listPauses(context, shiftDay(context.calendar.today, -LISTED_DAYS))
}

async function listPausedChildIds(change: Change, { childId }: Pause): Promise<string[]> {
  return childId ? [childId] : (await listChildStates(change)).map((child) => child.id)
}

async function replanChildren(change: Change, childIds: string[]): Promise<void> {
  for (const childId of childIds) change.touched.add(childId)
  const tasks = await listCurrentTasks(change, change.calendar.today)
  await replanTasks(
    change,
    tasks.filter((task) => task.childIds.some((childId) => childIds.includes(childId))),
  )
}

/** A null `childId` pauses the whole family. */
export function addPause(
  context: ParentContext,
  childId: string | null,
  { from, to, repeatWeeks = null, repeatUntil = null, pausesAllowance = false }: PauseInput,
): Promise<Pause> {
  return changeFamily(context, async (change) => {
    if (childId) await touchChild(change, childId)
    if ((await viewPauses(change)).length >= MAX_PAUSES) {
      throw new Refusal('conflict', 'pauses.errors.TOO_MANY_PAUSES', {
        values: { limit: MAX_PAUSES },
      })
    }
    await catchUpPayments(change)
    const pause = await insertPause(change, {
      childId,
      from,
      to,
      repeatWeeks,
      repeatUntil: repeatWeeks ? repeatUntil : null,
      pausesAllowance,
      createdAt: change.now,
    })
    await recordActivity(change, { kind: 'pauseAdded', childId: childId ?? undefined })

    const childIds = await listPausedChildIds(change, pause)
    const startsAt = instantAt(from, '00:00', change.family.timeZone)
    const unfinished = await listUnfinished(change, childIds, startsAt, change.calendar.endsAt)
    await settleStreaks(change, childIds, await excusePaused(change, unfinished, [pause]))
    await replanChildren(change, childIds)
    return pause
  })
}

/** Past days stay excused, so removing a long-running pause cannot break a streak. */
export function removePause(context: ParentContext, id: string): Promise<void> {
  return changeFamily(context, async (change) => {
    await catchUpPayments(change)
    const pause = (await deletePause(change, id)) ?? notFound()
    await replanChildren(change, await listPausedChildIds(change, pause))
    await recordActivity(change, { kind: 'pauseRemoved', childId: pause.childId ?? undefined })
  })
}
